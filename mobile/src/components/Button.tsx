import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, spacing, TOUCH, useTheme, wash } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'outlined' | 'plain';
  danger?: boolean;
  icon?: IconName;
  /** As wide as its label, for use inside a card or a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'filled', danger, icon, compact, busy = false, disabled, style } = props;
  const { colors } = useTheme();
  const hue = danger ? colors.danger : colors.accent;
  const ink = variant === 'filled' ? colors.onFill : hue;
  const ground = {
    filled: { backgroundColor: danger ? colors.dangerFill : colors.accentFill },
    tinted: { backgroundColor: wash(hue) },
    outlined: { borderWidth: 1, borderColor: hue },
    plain: null,
  }[variant];
  return (
    <Tappable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, ground, style]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
        <Text variant={compact ? 'row' : 'strong'} weight="600" color={ink} center style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-label="Working" color={ink} style={StyleSheet.absoluteFill} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: 14 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
