import { LIMITS, type Notice } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { errorMessage } from '../../../api';
import { noticeCalls } from '../../../api/notices';
import { Banner, Button, EmptyState } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { refresh } from '../../../store/records';
import { NoticeScreen } from './NoticeScreen';
import { addEntry } from './reviewActions';
import { useRetake } from './useRetake';

export function NoticeFailed({ notice }: { notice: Notice }): ReactElement {
  const { retake, busy } = useRetake(notice);
  const retry = useServerCall(() => noticeCalls.retry(notice.id).finally(refresh));
  const hasTriedEnough = notice.failures >= LIMITS.failuresBeforeManualEntry;
  const tries = notice.failures > 1 ? ` It has been tried ${notice.failures} times.` : '';
  return (
    <NoticeScreen noticeId={notice.id}>
      {retry.error && <Banner tone="danger" message={errorMessage(retry.error)} />}
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This notice could not be read"
        message={`${notice.error ?? ''} The pages are kept.${tries}`.trim()}
      >
        {hasTriedEnough && <Button label="Add entries manually" onPress={() => addEntry(notice)} />}
        <Button
          label="Retry"
          variant={hasTriedEnough ? 'tinted' : 'filled'}
          busy={retry.isPending}
          onPress={() => retry.mutate()}
        />
        <Button
          label="Retake"
          variant="plain"
          busy={busy}
          onPress={() => retake(notice.pageKeys.length === 1 ? 1 : undefined)}
        />
      </EmptyState>
    </NoticeScreen>
  );
}
