import { LIMITS, type Notice } from '@newsletter/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { errorMessage } from '../../../api';
import { Banner, Button, EmptyState } from '../../../components';
import { noticeCalls } from '../../../lib/notices/calls';
import { refresh } from '../../../store/records';
import { NoticeScreen } from './NoticeScreen';
import { addEntry } from './reviewActions';
import { useRetake } from './useRetake';

export function NoticeFailed({ notice }: { notice: Notice }): ReactElement {
  const { retake, busy } = useRetake(notice.id);
  const retry = useMutation({
    networkMode: 'always',
    mutationFn: () => noticeCalls.retry(notice.id),
    onSettled: refresh,
  });
  const hasTriedEnough = notice.failures >= LIMITS.failuresBeforeManualEntry;
  const tries = notice.failures > 1 ? ` It has been tried ${notice.failures} times.` : '';
  return (
    <NoticeScreen noticeId={notice.id}>
      {retry.error && <Banner tone="danger" message={errorMessage(retry.error)} />}
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This notice could not be read"
        message={`${notice.error ?? ''} Its pages are kept.${tries}`.trim()}
      >
        {hasTriedEnough && <Button label="Add entries manually" onPress={() => addEntry(notice)} />}
        <Button
          label="Retry"
          variant={hasTriedEnough ? 'tinted' : 'filled'}
          busy={retry.isPending}
          onPress={() => retry.mutate()}
        />
        <Button label="Retake" variant="plain" busy={busy} onPress={() => retake()} />
      </EmptyState>
    </NoticeScreen>
  );
}
