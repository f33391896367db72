import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH, useTheme, wash } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICONS = {
  accent: 'information-circle',
  muted: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Makes the whole banner a button, with a chevron. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon,
  onPress,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const look = [styles.banner, { backgroundColor: wash(colors[tone]) }];
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <View style={styles.words}>
        {title && <Text variant="strong">{title}</Text>}
        <Text variant="note">{message}</Text>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="row" weight="700" tone={tone}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={[look, styles.centred]}>
      {content}
    </Tappable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH, flexDirection: 'row', gap: 10, padding: 12, borderRadius: radius.md },
  centred: { alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  action: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
});
