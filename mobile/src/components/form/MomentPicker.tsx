import { dayOf } from '@newsletter/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { TOUCH, useTheme } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Tappable } from '../Tappable';
import { momentText, MomentValue } from './MomentValue';

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  /** Null only from the browser's own way of clearing a field. */
  onChange: (value: string | null) => void;
  /** Where a phone's picker opens while there is no value. */
  suggestion: string;
  placeholder: string;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
}

/** The value as a button that opens the platform's picker: a dialog on Android, a sheet on iOS. */
export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { mode, label, value, onChange, suggestion, min, max } = props;
  const { colors, dark } = useTheme();
  const [turnedTo, setTurnedTo] = useState<string | null>(null);

  const textOf = (date: Date): string => (mode === 'date' ? dayOf(date) : date.toTimeString().slice(0, 5));
  const pickerAt = (text: string) => ({
    mode,
    value: parseISO(mode === 'date' ? `${text}T12:00` : `2000-01-15T${text}`),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  });
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setTurnedTo(value ?? suggestion);
    DateTimePickerAndroid.open({
      ...pickerAt(value ?? suggestion),
      onValueChange: (_, date) => onChange(textOf(date)),
    });
  };
  const accept = (): void => {
    onChange(turnedTo);
    setTurnedTo(null);
  };

  return (
    <>
      <Tappable aria-label={`${label}, ${momentText(props)}`} onPress={open} style={styles.target}>
        <MomentValue {...props} />
      </Tappable>
      {turnedTo !== null && (
        <Sheet visible title={label} onClose={accept}>
          <DateTimePicker
            {...pickerAt(turnedTo)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={dark ? 'dark' : 'light'}
            accentColor={colors.accent}
            onValueChange={(_, date) => setTurnedTo(textOf(date))}
            style={styles.picker}
          />
          <Button label="Done" onPress={accept} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
