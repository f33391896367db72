import type { ReactElement } from 'react';
import { formatDay, formatTime } from '../../lib/format';
import { radius, themedStyles } from '../../theme';
import { Text } from '../Text';
import type { MomentPickerProps } from './MomentPicker';

type Shown = Pick<MomentPickerProps, 'mode' | 'value' | 'placeholder'>;

export function momentText({ mode, value, placeholder }: Shown): string {
  if (!value) return placeholder;
  return mode === 'date' ? formatDay(value, 'medium') : formatTime(value);
}

/** A date in words, with its weekday, so that day and month cannot be mistaken for each other. */
export function MomentValue(shown: Shown): ReactElement {
  return (
    <Text aria-hidden tone={shown.value ? 'text' : 'muted'} style={useStyles().value}>
      {momentText(shown)}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  value: {
    overflow: 'hidden',
    marginVertical: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
