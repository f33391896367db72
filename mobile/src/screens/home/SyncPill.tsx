import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { countOf } from '../../lib/format';
import { useSyncStatus } from '../../store/records';
import { radius, spacing, themedStyles } from '../../theme';

/** Leaves room for the Scan button at its widest. */
const SCAN_CLEARANCE = 156;
/** On one bar of signal a call neither succeeds nor fails for a long while. */
const SLOW_MS = 2000;

function useHasLasted(condition: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, ms]);
  return condition && hasLasted;
}

/** It floats, because it comes and goes with a tick, and must not push the next row from under the thumb. */
export function SyncPill(): ReactElement {
  const styles = useStyles();
  const { online, unsent, delayed } = useSyncStatus();
  const isWaiting = useHasLasted(unsent > 0, SLOW_MS) || delayed;
  return (
    <View role="status" style={styles.place}>
      {(isWaiting || !online) && (
        <View style={styles.pill}>
          <Icon name="cloud-offline" size={18} tone={isWaiting ? 'warning' : 'muted'} />
          <Text variant="label" maxScale={1.3} style={styles.words}>
            {isWaiting ? `${countOf(unsent, 'change')} not yet sent` : 'Offline'}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: spacing.md,
    right: SCAN_CLEARANCE,
    bottom: spacing.md,
    minHeight: 56,
    alignItems: 'flex-start',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 2px 8px #00000040',
  },
  words: { flexShrink: 1 },
}));
