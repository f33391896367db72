import { isUndated } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge, Icon, Text } from '../../../components';
import { Audience } from '../../../components/entry';
import { useToday } from '../../../hooks/useToday';
import { formatTime, formatWhen } from '../../../lib/format';
import type { Card } from '../../../lib/notices/review/draft';
import { KIND_LABELS, spacing, TOUCH, useTheme } from '../../../theme';

interface EntrySummaryProps {
  card: Card;
  /** False for a repeat that Confirm will pass over. */
  isSaved: boolean;
  onPress: () => void;
}

/** An entry's fields as text. The card's Edit button is the way in for a keyboard or a screen reader. */
export function EntrySummary({
  card: { value, cancelled },
  isSaved,
  onPress,
}: EntrySummaryProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const labels = value.lines.map(({ label }) => label.trim()).filter(Boolean);
  const noDate = ['No date', value.time && formatTime(value.time)].filter(Boolean).join(' · ');
  const isPast = !isUndated(value) && (value.endDate ?? value.date) < today;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
    >
      <View style={styles.when}>
        <Text variant="row" weight="700" color={isSaved ? colors.kinds[value.kind] : colors.muted}>
          {isUndated(value) ? noDate : formatWhen(value, today)}
        </Text>
      </View>
      <Text variant="subheading" tone={value.title ? 'text' : 'muted'}>
        {value.title || 'No title'}
      </Text>
      {value.details !== '' && (
        <Text variant="note" tone="muted" numberOfLines={3}>
          {value.details}
        </Text>
      )}
      {labels.length > 0 && (
        <View style={styles.items}>
          <Icon name="bag-handle-outline" size={18} />
          <Text variant="row" aria-label={`Bring ${labels.join(', ')}`} style={styles.words}>
            {labels.join(', ')}
          </Text>
        </View>
      )}
      <View style={styles.tags}>
        <Audience entry={value} variant="label" />
        {cancelled && <Badge label="Cancelled" tone="danger" />}
        {isPast && <Badge label="Past" tone="muted" />}
        {isSaved && value.kind === 'needs_check' && (
          <Badge label={KIND_LABELS.needs_check} color={colors.kinds.needs_check} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  pressed: { opacity: 0.7 },
  when: { minHeight: 24, justifyContent: 'center', marginRight: 2 * TOUCH - 12 },
  items: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: spacing.xs,
    marginTop: 2,
  },
});
