import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme';

/** A scroll view's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
