import type { GradeDoubt, PageSummary } from '@newsletter/shared';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Group, IconButton, ToggleRow } from '../../../components';
import { DoubtList, EntryEditor } from '../../../components/entry';
import { entryFormErrors } from '../../../lib/calendar/entryForm';
import { countOf } from '../../../lib/format';
import { type Card as ReviewCard, isBlank, withChange } from '../../../lib/notices/review/draft';
import { isEqual } from '../../../lib/isEqual';
import { dailyDays } from '../../../lib/notices/review/occurrences';
import { changesCalendar, type Outcome } from '../../../lib/notices/review/outcomes';
import type { EntryValue } from '../../../lib/notices/review/proposals';
import { spacing, themedStyles, useTheme } from '../../../theme';
import { EntrySummary } from './EntrySummary';
import { RepeatOffer } from './RepeatOffer';
import { changeDraft, removeCards } from './reviewActions';
import { SourceStrip } from './SourceStrip';

export const CARD_PADDING = 12;
const EDGE = 4;

export interface CardActions {
  open(id: string): void;
  close(card: ReviewCard): void;
  answerGrade(question: GradeDoubt, yes: boolean): void;
}

interface EntryCardProps {
  noticeId: string;
  outcome: Outcome;
  page?: PageSummary;
  width: number;
  isOpen: boolean;
  actions: CardActions;
}

function DailySwitch({
  value,
  onChange,
}: {
  value: EntryValue;
  onChange: (value: EntryValue) => void;
}): ReactElement | null {
  const weekdays = dailyDays({ ...value, daily: true }).length;
  if (weekdays < 2 || (value.lines.length === 0 && !value.daily)) return null;
  return (
    <Group>
      <ToggleRow
        label="Needed every day"
        detail={
          value.daily
            ? `Saves ${countOf(weekdays, 'weekday')}, each with its own ticks`
            : 'Off: packed once, on the first day'
        }
        value={value.daily}
        onChange={(daily) => onChange({ ...value, daily })}
      />
    </Group>
  );
}

/** One entry beside the print that it came from. Tapping it opens its fields in place. */
export const EntryCard = memo(function EntryCard({
  noticeId,
  outcome,
  page,
  width,
  isOpen,
  actions,
}: EntryCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { card } = outcome;
  const { value } = card;
  const change = (next: EntryValue): void => changeDraft(noticeId, (draft) => withChange(draft, card, next));
  const remove = (): void => (isBlank(card) ? actions.close(card) : removeCards(noticeId, [card]));
  const isSaved = outcome.saves.length > 0 || changesCalendar(outcome);
  const strip = value.source && page && (
    <SourceStrip
      noticeId={noticeId}
      source={value.source}
      page={page}
      width={width - 2 * CARD_PADDING - EDGE - 1}
    />
  );
  const doubts = isSaved && <DoubtList entry={value} onChange={change} onAnswerGrade={actions.answerGrade} />;

  return (
    <Card
      role="article"
      aria-label={value.title || 'New entry'}
      style={[
        styles.card,
        isOpen && styles.open,
        { borderLeftColor: isSaved ? colors.marks[value.kind] : colors.muted },
      ]}
    >
      {isOpen ? (
        <>
          {strip}
          <EntryEditor
            value={value}
            onChange={change}
            errors={isBlank(card) ? {} : entryFormErrors(value)}
            autoFocus={isBlank(card)}
          />
          <DailySwitch value={value} onChange={change} />
          {doubts}
          <View style={styles.buttons}>
            <Button compact danger variant="plain" label="Remove" onPress={remove} />
            <Button
              compact
              variant="tinted"
              label="Done"
              onPress={() => actions.close(card)}
              style={styles.wide}
            />
          </View>
        </>
      ) : (
        <>
          <View>
            <EntrySummary card={card} isSaved={isSaved} onPress={() => actions.open(card.id)} />
            <View style={styles.tools}>
              <IconButton
                icon="create-outline"
                size={20}
                tone="muted"
                label={`Edit ${value.title}`}
                onPress={() => actions.open(card.id)}
              />
              <IconButton
                icon="close"
                size={20}
                tone="muted"
                label={`Remove ${value.title}`}
                onPress={remove}
              />
            </View>
          </View>
          {strip}
          {doubts}
          <DailySwitch value={value} onChange={change} />
        </>
      )}
      <RepeatOffer noticeId={noticeId} outcome={outcome} />
    </Card>
  );
}, isEqual);

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 10, marginBottom: spacing.sm, padding: CARD_PADDING, borderLeftWidth: EDGE },
  open: { gap: spacing.md, backgroundColor: colors.page },
  tools: { position: 'absolute', top: -10, right: -10, flexDirection: 'row' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wide: { flexGrow: 1 },
}));
