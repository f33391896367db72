import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { spaceKeyProps } from './spaceKey';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

const PRESSED = { opacity: 0.7 };
const DISABLED = { opacity: 0.5 };

/** Anything that can be tapped: a button unless given another role, dimmed while pressed. */
export function Tappable({ role = 'button', style, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED, props.disabled && DISABLED]}
      {...(role !== 'button' && !props.disabled && spaceKeyProps(props.onPress))}
      {...props}
    />
  );
}
