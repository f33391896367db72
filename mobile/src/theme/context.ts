import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Colors, colorsOf } from './palettes';
import type { FontName } from './typography';

export interface Theme {
  dark: boolean;
  colors: Colors;
  font: FontName;
}

export const ThemeContext = createContext<Theme>({
  dark: true,
  colors: colorsOf('dark', 'blue'),
  font: 'system',
});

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
