import { type Entry, isUndated, isUnmatched, slotsOf, yearOf } from '@newsletter/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group, Icon, type IconName, Row, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatDay, formatDays, formatTime, relativeDayName } from '../../lib/format';
import { usePreferences } from '../../store/preferences';
import { useNotice, useRecords } from '../../store/records';
import { spacing } from '../../theme';
import { Audience } from '../../components/entry';

function dayWords(entry: Entry, today: string): string {
  const { date, endDate } = entry;
  if (isUndated(entry)) return `No date yet, so it sits on ${formatDays(entry, today)}`;
  if (endDate && endDate !== date) return formatDays(entry, today);
  return [relativeDayName(date, today), formatDay(date, yearOf(date) === yearOf(today) ? 'long' : 'full')]
    .filter(Boolean)
    .join(' · ');
}

function Fact({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <View style={styles.words}>{children}</View>
    </View>
  );
}

/** When it is, and for whom. */
export function EntryWhen({ entry }: { entry: Entry }): ReactElement {
  const today = useToday();
  return (
    <View style={styles.facts}>
      <Fact icon="calendar-outline">
        <Text style={styles.wraps}>{dayWords(entry, today)}</Text>
      </Fact>
      {entry.time && (
        <Fact icon="time-outline">
          <Text>{formatTime(entry.time)}</Text>
        </Fact>
      )}
      <Fact icon="happy-outline">
        <Audience entry={entry} variant="body" />
      </Fact>
    </View>
  );
}

function useReminderWords(entry: Entry): string {
  const { eveningTime, morningTime } = usePreferences();
  if (isUndated(entry)) return 'None until it has a date';
  if (isUnmatched(entry)) return 'None until it is assigned or checked';
  const words = {
    evening: `${formatTime(eveningTime)} the evening before`,
    morning: `${formatTime(morningTime)} that morning`,
  };
  return (
    slotsOf(entry)
      .map((slot) => words[slot])
      .join('\n') || 'Off'
  );
}

/** Its reminders, and where it came from. */
export function EntryAbout({ entry }: { entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const notice = useNotice(entry.noticeId ?? '');
  const author = useRecords(
    (view) => view.family?.members.find(({ id }) => id === entry.createdBy)?.displayName,
  );
  return (
    <Group>
      <Row icon="notifications-outline" label="Reminders" detail={useReminderWords(entry)} />
      {notice && (
        <Row
          icon="document-text-outline"
          label="See the original notice"
          detail={[notice.title, entry.source && notice.pageCount > 1 && `page ${entry.source.page}`]
            .filter(Boolean)
            .join(', ')}
          onPress={() => navigation.navigate('NoticePages', { noticeId: notice.id, ...entry.source })}
        />
      )}
      <Row icon="person-outline" label="Added by" value={author ?? 'A former member'} />
    </Group>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, marginBottom: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  wraps: { flexShrink: 1 },
});
