import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../ui/toast';
import { describeError } from './api/errors';

/** Runs a user's action, with a pending flag for its button and a toast if it fails. */
export function useAction<Result, Input = void>(
  failureTitle: string,
  action: (input: Input) => Promise<Result>,
) {
  return useMutation({
    mutationFn: action,
    onError: (error) => showErrorToast(failureTitle, describeError(error)),
  });
}
