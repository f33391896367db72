import { yearOf } from '@newsletter/shared';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Sheet, Tappable, Text } from '../../components';
import { firstDayOf, shiftMonth } from '../../lib/calendar/month';
import { formatDay, MONTHS } from '../../lib/format';
import { spacing, TOUCH } from '../../theme';

interface MonthBarProps {
  month: string;
  onChange: (month: string) => void;
}

/** The Calendar's header: the month, which opens a picker, and a step each way. */
export function MonthBar({ month, onChange }: MonthBarProps): ReactElement {
  const [pickingYear, setPickingYear] = useState<number | null>(null);
  const title = formatDay(firstDayOf(month), 'monthYear');
  const pick = (picked: string): void => {
    setPickingYear(null);
    onChange(picked);
  };
  return (
    <View style={styles.bar}>
      <View role="heading" aria-live="polite" style={styles.heading}>
        <Tappable
          accessibilityHint="Choose another month"
          onPress={() => setPickingYear(yearOf(month))}
          style={styles.title}
        >
          <Text variant="title" maxScale={1.4} style={styles.words}>
            {title}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Tappable>
      </View>
      <IconButton
        icon="chevron-back"
        tone="accent"
        label="Previous month"
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        tone="accent"
        label="Next month"
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      {pickingYear !== null && (
        <Sheet visible title="Go to month" onClose={() => setPickingYear(null)}>
          <View style={styles.years}>
            <IconButton
              icon="chevron-back"
              label="Previous year"
              onPress={() => setPickingYear(pickingYear - 1)}
            />
            <Text variant="heading">{pickingYear}</Text>
            <IconButton
              icon="chevron-forward"
              label="Next year"
              onPress={() => setPickingYear(pickingYear + 1)}
            />
          </View>
          <View style={styles.months}>
            {MONTHS.map((number) => `${pickingYear}-${number}`).map((option) => (
              <Button
                key={option}
                variant={option === month ? 'filled' : 'tinted'}
                label={formatDay(firstDayOf(option), 'monthShort')}
                aria-label={formatDay(firstDayOf(option), 'monthYear')}
                onPress={() => pick(option)}
                style={styles.month}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingTop: 12,
  },
  heading: { flex: 1, alignItems: 'flex-start' },
  title: { minHeight: TOUCH, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs },
});
