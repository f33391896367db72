import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { errorMessage } from '../api';
import { showToast } from '../components';

/** A call that needs the server now. Offline it fails at once, where react-query would hold it until later. */
export function useServerCall<Input = void>(
  call: (input: Input) => Promise<unknown>,
  onError?: (error: Error) => void,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({ mutationFn: (input: Input) => call(input), networkMode: 'always', onError });
}

/** For a failure that has no field to appear beside. */
export const toastError = (error: unknown): void => showToast({ message: errorMessage(error) });
