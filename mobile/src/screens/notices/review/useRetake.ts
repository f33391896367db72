import type { Notice } from '@newsletter/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { toastError, useServerCall } from '../../../hooks/useServerCall';
import { startRetake } from '../../../lib/notices/scan/retake';

/** Takes a notice's files back to Scan, with a poor page marked for a new photo. */
export function useRetake(notice: Notice): { retake: (page?: number) => void; busy: boolean } {
  const navigation = useNavigation();
  const { mutate, isPending } = useServerCall((page?: number) => startRetake(notice, page), toastError);
  const openScan = (): void => navigation.dispatch(StackActions.replace('Scan', { noticeId: notice.id }));
  return { retake: (page) => void (isPending || mutate(page, { onSuccess: openScan })), busy: isPending };
}
