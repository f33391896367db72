import { type Child, isUndated } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, Tappable, Text } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { countOf, formatDays, formatTime, formatWhen } from '../../../lib/format';
import type { Difference } from '../../../lib/notices/review/differences';
import type { RepeatChoice } from '../../../lib/notices/review/draft';
import type { Outcome } from '../../../lib/notices/review/outcomes';
import type { Repeat } from '../../../lib/notices/review/repeats';
import { useChildren } from '../../../store/records';
import { radius, spacing, themedStyles, TOUCH, wash } from '../../../theme';
import { changeDraft } from './reviewActions';

function sentenceFor(
  difference: Difference,
  { entry }: Repeat,
  children: readonly Child[],
  today: string,
): string {
  const names = (ids: string[]): string =>
    children
      .filter(({ id }) => ids.includes(id))
      .map(({ name }) => name)
      .join(', ');
  switch (difference.kind) {
    case 'cancelled':
      return 'It is cancelled';
    case 'cancelled-for':
      return `It is cancelled for ${names(difference.childIds)}`;
    case 'days':
      return `${difference.date === entry.date ? 'Now' : 'Moves to'} ${formatDays(difference, today)}`;
    case 'time':
      return `New time: ${formatTime(difference.time)}`;
    case 'children':
      return `Also for ${names(difference.childIds)}`;
    case 'items':
      return `Also bring: ${difference.labels.join(', ')}`;
    case 'details':
      return 'Adds the details above';
  }
}

/** Says that an entry is on the calendar already, and what Confirm will do about it. */
export function RepeatOffer({
  noticeId,
  outcome,
}: {
  noticeId: string;
  outcome: Outcome;
}): ReactElement | null {
  const styles = useStyles();
  const children = useChildren();
  const today = useToday();
  const { card, repeats, choice } = outcome;
  const [first] = repeats;
  if (!first) return null;

  const choose = (next: RepeatChoice): void =>
    changeDraft(noticeId, (draft) => ({
      ...draft,
      repeatChoices: { ...draft.repeatChoices, [card.id]: next },
    }));
  const news = [
    ...new Set(
      repeats.flatMap((repeat) => repeat.differences.map((it) => sentenceFor(it, repeat, children, today))),
    ),
  ];
  const isSure = repeats.every(({ sure }) => sure);

  if (isSure && news.length === 0 && choice === 'same') {
    return (
      <View style={styles.known}>
        <Icon name="checkmark-done" tone="success" />
        <Text variant="row" style={styles.words}>
          {outcome.saves.length > 0
            ? `Already on the calendar for ${countOf(repeats.length, 'day')}`
            : 'Already on the calendar'}
        </Text>
        <Button compact variant="plain" label="Add anyway" onPress={() => choose('separate')} />
      </View>
    );
  }

  const cancels = first.differences.some(({ kind }) => kind.startsWith('cancelled'));
  const options: [RepeatChoice, string][] = [
    [
      'same',
      cancels
        ? 'Take it off the calendar'
        : news.length > 0
          ? 'Change it, keeping its ticks'
          : 'It is the same: do not add',
    ],
    ['separate', cancels ? 'Keep it, and add this note' : 'Add this as a separate entry'],
  ];
  const when = isUndated(first.entry) ? 'no date' : formatWhen(first.entry, today);
  return (
    <View style={styles.offer}>
      <Text variant="label" tone="accent">
        {isSure ? 'Already on the calendar' : 'May be on the calendar already'}
      </Text>
      <Text variant="note">
        {first.entry.title}, {when}
        {repeats.length > 1 && `, and ${countOf(repeats.length - 1, 'more day')}`}
      </Text>
      {news.map((sentence) => (
        <View key={sentence} style={styles.line}>
          <Icon name="arrow-forward" size={16} tone="accent" />
          <Text variant="row" weight="600" style={styles.words}>
            {sentence}
          </Text>
        </View>
      ))}
      <View role="radiogroup" aria-label="What to do" style={styles.options}>
        {options.map(([value, label]) => (
          <Tappable
            key={value}
            role="radio"
            aria-checked={choice === value}
            onPress={() => choose(value)}
            style={[styles.line, styles.option]}
          >
            <Icon
              name={choice === value ? 'radio-button-on' : 'radio-button-off'}
              tone={choice === value ? 'accent' : 'muted'}
            />
            <Text variant="row" style={styles.words}>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  known: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -6,
    marginRight: -12,
  },
  offer: {
    gap: spacing.xs,
    padding: 12,
    paddingBottom: 0,
    borderRadius: radius.md,
    backgroundColor: wash(colors.accent),
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1, minWidth: '50%' },
  options: { marginTop: spacing.xs },
  option: {
    minHeight: TOUCH,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: wash(colors.accent),
  },
}));
