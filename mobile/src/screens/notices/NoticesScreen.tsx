import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Fab,
  Icon,
  IconDisc,
  type IconName,
  PullToRefresh,
  Screen,
  Text,
  type Tone,
} from '../../components';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useToday } from '../../hooks/useToday';
import { countOf, formatNearDay, relativeDayName } from '../../lib/format';
import { type ListedNotice, type NoticeStage, useNoticeList } from '../../lib/notices/list';
import { reviewDrafts } from '../../lib/notices/review/storedDrafts';
import type { TabProps } from '../../navigation/routes';
import { FAB_CLEARANCE, spacing, useTextScale } from '../../theme';

const STAGES: Record<NoticeStage, { label: string; icon: IconName; tone: Tone }> = {
  refused: { label: 'Not accepted', icon: 'alert-circle-outline', tone: 'danger' },
  unsent: { label: 'Queued', icon: 'cloud-upload-outline', tone: 'muted' },
  reading: { label: 'Being read', icon: 'scan-outline', tone: 'accent' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
  review: { label: 'Ready to review', icon: 'document-text-outline', tone: 'warning' },
  confirmed: { label: 'Confirmed', icon: 'checkmark', tone: 'success' },
};

function NoticeCard({ notice, onPress }: { notice: ListedNotice; onPress: () => void }): ReactElement {
  const today = useToday();
  const hasRoom = useTextScale() < 1.5;
  const hasEdits = reviewDrafts.use(({ values }) => notice.stage === 'confirmed' && notice.id in values);
  const { label, icon, tone } = hasEdits
    ? { ...STAGES.review, label: 'Changes to confirm' }
    : STAGES[notice.stage];
  const day = relativeDayName(notice.scannedOn, today) ?? formatNearDay(notice.scannedOn, today);
  return (
    <Card onPress={onPress} style={styles.card}>
      {hasRoom && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {notice.title}
        </Text>
        <View style={styles.facts}>
          <Badge label={label} tone={tone} />
          <Text variant="secondary">
            {day} · {countOf(notice.pageCount, 'page')}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

export function NoticesScreen({ navigation }: TabProps<'Notices'>): ReactElement {
  const notices = useNoticeList();
  const catchUp = useCatchUp();
  const scan = (): void => navigation.navigate('Scan');
  return (
    <Screen
      title="Notices"
      scroll={false}
      fab={notices.length > 0 && <Fab extended icon="camera" label="Scan" onPress={scan} />}
    >
      <FlatList
        data={notices}
        renderItem={({ item }) => (
          <NoticeCard notice={item} onPress={() => navigation.navigate('Review', { noticeId: item.id })} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="documents-outline"
            title="No notices yet"
            message="Photograph a letter from school, and its dates and things to bring are read for you."
          >
            <Button icon="camera" label="Scan a notice" onPress={scan} />
          </EmptyState>
        }
        refreshControl={<PullToRefresh {...catchUp} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: FAB_CLEARANCE,
  },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  words: { flex: 1, gap: 6 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
