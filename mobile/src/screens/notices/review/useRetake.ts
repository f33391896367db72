import type { Notice, PageSummary } from '@newsletter/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { errorMessage } from '../../../api';
import { showToast } from '../../../components';
import { startRetake } from '../../../lib/notices/scan/retake';

/** Takes a notice's files back to Scan, with one page marked for a new photo if a page is given. */
export function useRetake(
  notice: Notice,
  pages: readonly PageSummary[] = [],
): { retake: (page?: number) => void; busy: boolean } {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: (page?: number) => startRetake(notice, pages, page),
    onError: (error) => showToast({ message: errorMessage(error) }),
  });
  const openScan = (): void => navigation.dispatch(StackActions.replace('Scan', { retakeOf: notice.id }));
  return { retake: (page) => void (isPending || mutate(page, { onSuccess: openScan })), busy: isPending };
}
