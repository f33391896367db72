import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, spacing, themedStyles } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { Rise } from './Rise';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3500;
const WITH_ACTION_MS = 8000;
/** Clear of a tab bar with a floating button above it, and of a screen's pinned button. */
const BOTTOM_CLEARANCE = 140;

const useShown = create<{ toast?: Toast }>(() => ({}));

export const showToast = (toast: Toast): void => useShown.setState({ toast });
export const hideToast = (): void => useShown.setState({ toast: undefined });

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useShown();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? WITH_ACTION_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    hideToast();
    toast?.action?.onPress();
  };
  return (
    <View role="status" style={[styles.place, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
      {toast && (
        <Rise from={16} style={[styles.toast, !toast.action && styles.passive]}>
          <Text variant="row" numberOfLines={3} style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <Button compact variant="plain" label={toast.action.label} onPress={act} />}
        </Rise>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 4px 16px #00000040',
  },
  passive: { maxWidth: '100%', alignSelf: 'center', pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: 14 },
}));
