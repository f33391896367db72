import type { Preferences } from '@newsletter/shared';
import { isLoaded, loadAsync } from 'expo-font';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { ThemeContext } from './context';
import { colorsOf, signInColorsOf } from './palettes';
import { type FontName, HANDWRITING } from './typography';

const isReady = (font: FontName): boolean => font === 'system' || isLoaded(HANDWRITING[font].family);

/** A handwriting face is fetched only once it is wanted. Until it has come, the last face stays. */
function useReadyFont(wanted: FontName): FontName {
  const [ready, setReady] = useState<FontName>(() => (isReady(wanted) ? wanted : 'system'));
  useEffect(() => {
    let current = true;
    const loading =
      wanted === 'system'
        ? Promise.resolve()
        : loadAsync(HANDWRITING[wanted].family, HANDWRITING[wanted].file);
    loading.then(
      () => current && setReady(wanted),
      () => current && setReady('system'),
    );
    return () => void (current = false);
  }, [wanted]);
  return ready;
}

interface ThemedProps extends Pick<Preferences, 'theme' | 'accent' | 'font'> {
  signIn?: boolean;
  children: ReactNode;
}

/** Dresses the whole app, or one preview of a choice. */
export function Themed({ theme, accent, font: wanted, signIn = false, children }: ThemedProps): ReactElement {
  const font = useReadyFont(wanted);
  const value = useMemo(
    () => ({
      dark: signIn || theme !== 'light',
      colors: (signIn ? signInColorsOf : colorsOf)(theme, accent),
      font,
    }),
    [theme, accent, font, signIn],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}
