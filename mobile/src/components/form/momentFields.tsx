import { dayOf } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { FieldError } from './FieldError';
import { MomentPicker, type MomentPickerProps } from './MomentPicker';
import { Row } from './Row';

interface FieldProps extends Pick<MomentPickerProps, 'label' | 'value' | 'min' | 'max'> {
  onChange: (value: string) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  suggestion?: string;
  icon?: IconName;
  error?: string | null;
}

function MomentField({
  onChange,
  onClear,
  icon,
  error,
  ...picker
}: FieldProps & Pick<MomentPickerProps, 'mode' | 'suggestion'>): ReactElement {
  const clear = onClear && picker.value !== null && (
    <View style={styles.clear}>
      <IconButton
        icon="close-circle"
        label={`Clear ${picker.label.toLowerCase()}`}
        size={20}
        tone="muted"
        onPress={onClear}
      />
    </View>
  );
  return (
    <View>
      <Row
        label={picker.label}
        icon={icon}
        value={
          <MomentPicker
            {...picker}
            placeholder={onClear ? 'None' : 'Choose'}
            onChange={(value) => (value === null ? onClear?.() : onChange(value))}
          />
        }
        trailing={clear || null}
      />
      <FieldError message={error} />
    </View>
  );
}

export function DateField({ suggestion = dayOf(new Date()), ...field }: FieldProps): ReactElement {
  return <MomentField mode="date" suggestion={suggestion} {...field} />;
}

export function TimeField({ suggestion = '09:00', ...field }: Omit<FieldProps, 'min' | 'max'>): ReactElement {
  return <MomentField mode="time" suggestion={suggestion} {...field} />;
}

const styles = StyleSheet.create({ clear: { marginHorizontal: -12 } });
