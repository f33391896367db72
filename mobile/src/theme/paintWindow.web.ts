import { FORMAT_PREFIX } from '../lib/storage/types';
import type { Theme } from './context';

/** Carries the theme to what the browser draws: its bars, scroll bars, focus rings and pickers. */
export function paintWindow({ colors, dark }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  style.setProperty('--page', colors.page);
  style.setProperty('--accent', colors.accent);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.page);
  try {
    localStorage.setItem(`${FORMAT_PREFIX}page-style`, style.cssText);
  } catch {
    // Only public/last-look.js reads it, to spare a flash of the wrong colour.
  }
}
