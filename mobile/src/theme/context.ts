import { DEFAULT_PREFERENCES, type Preferences } from '@newsletter/shared';
import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Colors, colorsOf, type ThemeName } from './palettes';
import type { FontName } from './typography';

export interface Theme {
  name: ThemeName;
  dark: boolean;
  colors: Colors;
  font: FontName;
}

export function themeOf({ theme, accent, font }: Pick<Preferences, 'theme' | 'accent' | 'font'>): Theme {
  return { name: theme, dark: theme !== 'light', colors: colorsOf(theme, accent), font };
}

export const ThemeContext = createContext(themeOf(DEFAULT_PREFERENCES));

export const useTheme = (): Theme => use(ThemeContext);

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Makes a hook whose styles are built once for each theme, however many components call it. */
export function themedStyles<T extends Styles>(build: (theme: Theme) => T & Styles): () => T {
  const built = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create<T>(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
