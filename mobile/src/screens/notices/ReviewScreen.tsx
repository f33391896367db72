import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { statusOf } from '../../api';
import { isBeingRead, progressQuery, readingQuery } from '../../lib/notices/readings';
import { reviewDrafts } from '../../lib/notices/review/storedDrafts';
import { scans } from '../../lib/notices/scan/scans';
import type { StackProps } from '../../navigation/routes';
import { refresh, useNotice } from '../../store/records';
import { NoticeFailed } from './review/NoticeFailed';
import { NoticeGone, NoticeInProgress } from './review/NoticeInProgress';
import { ReviewList } from './review/ReviewList';

/** A notice at whatever point it has reached: on its way, being read, failed, or ready to review. */
export function ReviewScreen({ navigation, route }: StackProps<'Review'>): ReactElement {
  const { noticeId } = route.params;
  const scan = scans.use(({ values }) => values[noticeId]);
  const scansLoaded = scans.use(({ scope }) => scope !== null);
  const draftsLoaded = reviewDrafts.use(({ scope }) => scope !== null);
  const hasOwnEntries = reviewDrafts.use(({ values }) => Boolean(values[noticeId]?.added.length));

  const known = useNotice(noticeId);
  const shouldAsk = known ? isBeingRead(known) : scansLoaded && (!scan || scan.state === 'sent');
  const progress = useQuery({ ...progressQuery(noticeId, known), enabled: shouldAsk });
  const notice = known?.confirmedAt ? known : (progress.data ?? known);
  const reading = useQuery({ ...readingQuery(noticeId), enabled: notice?.status === 'ready' });

  const isCopyBehind = notice?.status !== known?.status;
  useEffect(() => {
    if (isCopyBehind) void refresh();
  }, [isCopyBehind]);

  const wasRefused = scan?.state === 'draft' && !known;
  useEffect(() => {
    if (wasRefused) navigation.replace('Scan', { noticeId });
  }, [wasRefused, navigation, noticeId]);

  if (notice && draftsLoaded && (reading.data || notice.confirmedAt || hasOwnEntries)) {
    return <ReviewList key={noticeId} notice={notice} reading={reading.data} />;
  }
  if (notice?.status === 'failed') return <NoticeFailed notice={notice} />;
  if (!known && !scan && statusOf(progress.error) === 404) return <NoticeGone />;
  return (
    <NoticeInProgress
      noticeId={noticeId}
      scan={scan}
      notice={notice}
      isCutOff={progress.isError || reading.failureCount > 0}
    />
  );
}
