import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import type { Tone } from './Text';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  /** On an accent disc, as a form's tick is. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, tone = 'text', size = 24, filled, disabled } = props;
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <View style={[styles.disc, filled && { backgroundColor: colors.accentFill }]}>
        <Icon name={icon} size={size} tone={filled ? 'onFill' : tone} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
