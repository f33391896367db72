/** react-native-web's RefreshControl does nothing. Like it, this is given the scroll view as its child. */
import { type ReactElement, type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, View } from 'react-native';
import { radius, themedStyles, useTheme } from '../theme';
import { Icon } from './Icon';

const DISC = 40;
/** How far the disc comes down, at half the finger's pace, before letting go refreshes. */
const REACH = 56;
const FRAME = { position: 'relative', display: 'flex', flex: 1, minHeight: 0, overflow: 'hidden' } as const;

export function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);

  const begin = ({ touches, currentTarget }: TouchEvent): void => {
    const isAtTop = (currentTarget.firstElementChild?.scrollTop ?? 0) <= 0;
    startY.current = isAtTop && touches.length === 1 ? (touches[0]?.clientY ?? null) : null;
  };
  const move = ({ touches }: TouchEvent): void => {
    if (startY.current === null) return;
    setPulled(Math.max(0, Math.min(REACH, ((touches[0]?.clientY ?? 0) - startY.current) / 2)));
  };
  const end = ({ type }: TouchEvent): void => {
    if (type === 'touchend' && pulled === REACH && !refreshing) onRefresh?.();
    setPulled(0);
  };

  const drop = refreshing ? REACH : pulled;
  return (
    <div style={FRAME} onTouchStart={begin} onTouchMove={move} onTouchEnd={end} onTouchCancel={end}>
      {children}
      {drop > 0 && (
        <View style={[styles.disc, { top: drop - DISC }]}>
          {refreshing ? (
            <ActivityIndicator aria-label="Refreshing" color={colors.accent} />
          ) : (
            <Icon name="refresh" tone={pulled === REACH ? 'accent' : 'muted'} />
          )}
        </View>
      )}
    </div>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    position: 'absolute',
    left: '50%',
    width: DISC,
    height: DISC,
    marginLeft: -DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    boxShadow: '0 2px 8px #00000040',
    pointerEvents: 'none',
  },
}));
