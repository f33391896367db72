import { shiftDay } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Fab, IconButton, IconDisc, PullToRefresh, Screen, Skeleton, Text } from '../../components';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../lib/format';
import { nextComing } from '../../lib/today/dayPlan';
import type { TabProps } from '../../navigation/routes';
import { useStatus } from '../../store/copy';
import { useRecords } from '../../store/records';
import { spacing } from '../../theme';
import { BagCard } from './BagCard';
import { EventList } from './EventList';
import { Prompts, ReminderPrompt } from './Prompts';
import { SyncPill } from './SyncPill';
import { useDayPlan } from './useDayPlan';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const today = useToday();
  const loaded = useStatus((status) => status.loaded);
  const catchUp = useCatchUp();
  return (
    <Screen
      title="Today"
      subtitle={formatDay(today, 'long')}
      actions={
        <IconButton
          icon="refresh"
          label="Refresh"
          tone="muted"
          size={22}
          disabled={catchUp.refreshing}
          onPress={catchUp.onRefresh}
        />
      }
      refreshControl={<PullToRefresh {...catchUp} />}
      fab={
        <>
          <SyncPill />
          <Fab extended icon="camera" label="Scan" onPress={() => navigation.navigate('Scan')} />
        </>
      }
    >
      <Prompts today={today} />
      {loaded ? <Days today={today} /> : <LoadingBag />}
      <ReminderPrompt today={today} />
    </Screen>
  );
}

function Days({ today }: { today: string }): ReactElement {
  const tomorrow = shiftDay(today, 1);
  const now = useDayPlan(today);
  const next = useDayPlan(tomorrow);
  const isQuiet = useRecords((view) => view.entriesBetween(today, tomorrow).length === 0);
  return (
    <>
      <View role="region" aria-label="Today" style={styles.day}>
        {now.bags.map((bag) => (
          <BagCard key={bag.child?.id ?? ''} bag={bag} />
        ))}
        {now.bags.length === 0 && (
          <Card style={styles.empty}>
            <IconDisc icon="sunny" size={56} />
            <Text variant="strong" center>
              Nothing to prepare today — scan a notice to start.
            </Text>
          </Card>
        )}
        <EventList
          caption={now.bags.length > 0 ? 'Also today' : 'On today'}
          day={today}
          entries={now.others}
        />
      </View>
      <View role="region" aria-label="Tomorrow" style={styles.day}>
        <DayHeading title="Tomorrow" day={tomorrow} />
        {next.bags.map((bag) => (
          <BagCard key={bag.child?.id ?? ''} bag={bag} />
        ))}
        <EventList
          caption={next.bags.length > 0 ? 'Also tomorrow' : undefined}
          day={tomorrow}
          entries={next.others}
        />
        {next.bags.length + next.others.length === 0 && (
          <Text variant="note" tone="muted">
            Nothing planned for tomorrow.
          </Text>
        )}
      </View>
      {isQuiet && <ComingUp from={tomorrow} />}
    </>
  );
}

function ComingUp({ from }: { from: string }): ReactElement | null {
  const entries = useRecords((view) => nextComing(view.entriesFrom(from)));
  const day = entries[0]?.date;
  if (!day) return null;
  return (
    <View role="region" aria-label="Coming up" style={styles.day}>
      <DayHeading title="Coming up" day={day} />
      <EventList day={day} entries={entries} />
    </View>
  );
}

function DayHeading({ title, day }: { title: string; day: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text variant="note" tone="muted">
        {formatDay(day, 'long')}
      </Text>
    </View>
  );
}

/** Until the first sync an empty list would be a guess. */
function LoadingBag(): ReactElement {
  return (
    <Card role="progressbar" aria-label="Loading the checklist" style={styles.loading}>
      <Skeleton width="40%" height={20} />
      <Skeleton width="70%" height={15} />
      <Skeleton width="55%" height={15} />
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { gap: 12 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
    marginTop: spacing.sm,
  },
  empty: { alignItems: 'center', gap: 12, padding: spacing.lg },
  loading: { gap: spacing.lg },
});
