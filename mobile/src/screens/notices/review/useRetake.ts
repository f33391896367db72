import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { errorMessage } from '../../../api';
import { showToast } from '../../../components';
import { startRetake } from '../../../lib/notices/scan/retake';

/** Takes a notice's files back to Scan, with a poor page marked for a new photo. */
export function useRetake(noticeId: string): { retake: (page?: number) => void; busy: boolean } {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: (page?: number) => startRetake(noticeId, page),
    onError: (error) => showToast({ message: errorMessage(error) }),
  });
  const openScan = (): void => navigation.dispatch(StackActions.replace('Scan', { retakeOf: noticeId }));
  return { retake: (page) => void (isPending || mutate(page, { onSuccess: openScan })), busy: isPending };
}
