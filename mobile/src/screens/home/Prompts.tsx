import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, type IconName } from '../../components';
import { countOf } from '../../lib/format';
import { type NoticeStage, useNoticeList } from '../../lib/notices/list';
import { useNotificationPermission } from '../../lib/reminders/permission';
import { stillToCheck } from '../../lib/today/dayPlan';
import { openTab } from '../../navigation/navigationRef';
import { useRecords } from '../../store/records';
import { spacing } from '../../theme';

interface NoticePrompt {
  stages: NoticeStage[];
  icon: IconName;
  tone: 'accent' | 'warning' | 'muted';
  says: string;
}

/** The most pressing first. Only one shows, so that the bags stay in sight. */
const NOTICE_PROMPTS: NoticePrompt[] = [
  { stages: ['review'], icon: 'document-text', tone: 'accent', says: 'ready to review' },
  { stages: ['failed', 'refused'], icon: 'alert-circle', tone: 'warning', says: 'could not be read' },
  { stages: ['reading'], icon: 'hourglass', tone: 'muted', says: 'being read' },
  { stages: ['unsent'], icon: 'cloud-upload', tone: 'muted', says: 'waiting to be sent' },
];

export function Prompts({ today }: { today: string }): ReactElement | null {
  const navigation = useNavigation();
  const notices = useNoticeList();
  const toCheck = useRecords((view) => stillToCheck(view.entriesNeedingCheck(), today));
  const prompt = NOTICE_PROMPTS.find(({ stages }) => notices.some(({ stage }) => stages.includes(stage)));
  const [notice, ...others] = notices.filter(({ stage }) => prompt?.stages.includes(stage));
  const [soonest] = toCheck;
  if (!notice && !soonest) return null;
  return (
    <View style={styles.prompts}>
      {prompt && notice && (
        <Banner
          icon={prompt.icon}
          tone={prompt.tone}
          message={`${countOf(others.length + 1, 'notice')} ${prompt.says}`}
          onPress={() =>
            others.length > 0 ? openTab('Notices') : navigation.navigate('Review', { noticeId: notice.id })
          }
        />
      )}
      {soonest && (
        <Banner
          tone="warning"
          message={`${countOf(toCheck.length, 'entry needs', 'entries need')} checking`}
          onPress={() => navigation.navigate('EntryDetail', { entryId: soonest.id })}
        />
      )}
    </View>
  );
}

/** Asks once there is something to be reminded of, when the question makes sense. */
export function ReminderPrompt({ today }: { today: string }): ReactElement | null {
  const { status, request } = useNotificationPermission();
  const hasPlans = useRecords((view) => view.entriesFrom(today).length > 0);
  if (status !== 'undetermined' || !hasPlans) return null;
  return (
    <Banner
      icon="notifications"
      tone="muted"
      message="Turn on notifications for reminders"
      onPress={request}
    />
  );
}

const styles = StyleSheet.create({ prompts: { gap: spacing.sm } });
