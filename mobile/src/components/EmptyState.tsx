import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import type { IconName } from './Icon';
import { IconDisc } from './marks';
import { Text, type Tone } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  /** The button or buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        <IconDisc icon={icon} tone={tone} size={80} />
      </View>
      {title && (
        <Text variant="subheading" center>
          {title}
        </Text>
      )}
      {message && (
        <Text variant="row" weight="400" tone="muted" center>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  picture: { alignItems: 'center', marginBottom: spacing.sm },
  actions: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
