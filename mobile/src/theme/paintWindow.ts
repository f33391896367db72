import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from './context';

/** Carries the theme to what the system draws: the window behind the app, pickers and share sheets. */
export function paintWindow({ colors, dark }: Theme): void {
  Appearance.setColorScheme(dark ? 'dark' : 'light');
  void setBackgroundColorAsync(colors.page);
}
