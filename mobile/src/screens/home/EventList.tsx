import { useNavigation } from '@react-navigation/native';
import { type Entry, isUndated } from '@newsletter/shared';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Divider, Icon, KindMark, Tappable, Text } from '../../components';
import { formatDay, formatTime } from '../../lib/format';
import { useChildren } from '../../store/records';
import { KIND_LABELS, spacing } from '../../theme';

interface EventListProps {
  day: string;
  entries: Entry[];
  caption?: string;
}

/** Entries that have nothing to pack. */
export function EventList({ day, entries, caption }: EventListProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <View style={styles.list}>
      {caption && (
        <Text variant="caption" style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card flush>
        {entries.map((entry, at) => (
          <Fragment key={entry.id}>
            {at > 0 && <Divider />}
            <EventRow entry={entry} day={day} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

function whenOn(day: string, entry: Entry): string[] {
  if (isUndated(entry)) return ['No date yet'];
  const { date, endDate, time } = entry;
  const rest = endDate && endDate !== date && (endDate === day ? 'Last day' : `Until ${formatDay(endDate)}`);
  const parts = [time && formatTime(time), rest].filter((part) => typeof part === 'string');
  return parts.length > 0 ? parts : ['All day'];
}

function EventRow({ entry, day }: { entry: Entry; day: string }): ReactElement {
  const navigation = useNavigation();
  const names = useChildren()
    .filter(({ id }) => entry.childIds.includes(id))
    .map(({ name }) => name);
  return (
    <Tappable style={styles.row} onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}>
      <View style={styles.mark}>
        <KindMark kind={entry.kind} size={10} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{entry.title}</Text>
        <Text variant="note" tone="muted">
          {[...whenOn(day, entry), names.join(', ')].filter(Boolean).join(' · ')}
        </Text>
        {entry.kind === 'needs_check' && <Badge label={KIND_LABELS.needs_check} tone="warning" />}
      </View>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  caption: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  mark: { width: 28, alignItems: 'center' },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
