import type { Notice } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, EmptyState, Screen, Skeleton, Text } from '../../../components';
import { countOf } from '../../../lib/format';
import type { Scan } from '../../../lib/notices/scan/scans';
import { useUploads } from '../../../lib/notices/scan/uploads';
import { openTab } from '../../../navigation/navigationRef';
import { spacing, themedStyles } from '../../../theme';
import { NoticeScreen } from './NoticeScreen';

/** How much of the bar the upload fills; reading fills the rest. */
const UPLOAD_SHARE = 0.3;
const SKELETON_WIDTHS = ['55%', '70%', '45%'] as const;

interface Step {
  label: string;
  share: number;
}

function stepOf(scan: Scan | undefined, notice: Notice | undefined, uploaded: number): Step {
  if (notice?.status === 'ready') return { label: 'Opening the entries', share: 1 };
  if (notice?.status === 'processing') {
    const page = notice.readingPage ?? 1;
    const read = (page - 0.5) / Math.max(page, notice.pageCount);
    return {
      label: `Reading page ${page} of ${notice.pageCount}`,
      share: UPLOAD_SHARE + (1 - UPLOAD_SHARE) * read,
    };
  }
  if (notice || scan?.state === 'sent') return { label: 'Waiting to be read', share: UPLOAD_SHARE };
  if (!scan) return { label: 'Opening the notice', share: 0 };
  if (uploaded === 1) return { label: 'Checking the pages', share: UPLOAD_SHARE };
  return { label: `Uploading, ${Math.round(uploaded * 100)}%`, share: UPLOAD_SHARE * uploaded };
}

interface NoticeInProgressProps {
  noticeId: string;
  scan?: Scan;
  notice?: Notice;
  /** The server has the notice, but cannot be asked about it. */
  isCutOff: boolean;
}

export function NoticeInProgress({ noticeId, scan, notice, isCutOff }: NoticeInProgressProps): ReactElement {
  const styles = useStyles();
  const { sending, holdUp } = useUploads();
  const leave = <Button label="Back to Home" variant="tinted" onPress={() => openTab('Home')} />;

  if (scan?.state === 'queued' && holdUp && !notice) {
    const until = holdUp === 'busy' ? 'the server can take it' : 'the connection returns';
    return (
      <NoticeScreen noticeId={noticeId}>
        <EmptyState
          icon="cloud-offline-outline"
          title="Saved and queued"
          message={`This notice (${countOf(scan.pages.length, 'page')}) is safe on this device. It is sent by itself as soon as ${until}.`}
        >
          {leave}
        </EmptyState>
      </NoticeScreen>
    );
  }
  if (isCutOff) {
    return (
      <NoticeScreen noticeId={noticeId}>
        <EmptyState
          icon="cloud-offline-outline"
          title="No connection"
          message="The server has this notice. Its entries appear here as soon as the connection returns."
        >
          {leave}
        </EmptyState>
      </NoticeScreen>
    );
  }

  const { label, share } = stepOf(scan, notice, sending?.scanId === noticeId ? sending.share : 0);
  const percent = Math.round(share * 100);
  return (
    <NoticeScreen noticeId={noticeId} footer={leave}>
      <View style={styles.progress}>
        <Text variant="heading" aria-live="polite">
          {label}
        </Text>
        <View
          role="progressbar"
          aria-label="Progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${Math.max(3, percent)}%` }]} />
        </View>
        <Text variant="secondary">You can leave this screen. Home says when the notice is ready.</Text>
      </View>
      {SKELETON_WIDTHS.map((width) => (
        <Card key={width} aria-hidden style={styles.skeleton}>
          <Skeleton width="35%" height={12} />
          <Skeleton width={width} height={17} />
          <Skeleton height={44} radius={8} />
        </Card>
      ))}
    </NoticeScreen>
  );
}

export function NoticeGone(): ReactElement {
  return (
    <Screen title="Review" leading="back">
      <EmptyState
        icon="document-outline"
        title="This notice was deleted"
        message="Any entries that were confirmed from it are still on the calendar."
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  progress: { gap: 12, paddingVertical: spacing.sm },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
  skeleton: { gap: 12 },
}));
