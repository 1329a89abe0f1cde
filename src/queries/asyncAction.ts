import {useMutation, type UseMutationOptions, type UseMutationResult} from '@tanstack/react-query';

/** The progress and error of an action that changes no cached data by itself. */
export function useAsyncAction<Result, Variables = void>(
  action: (variables: Variables) => Promise<Result>,
  options?: Pick<
    UseMutationOptions<Result, Error, Variables>,
    'onSuccess' | 'onError' | 'onSettled'
  >,
): UseMutationResult<Result, Error, Variables> {
  return useMutation({mutationFn: action, ...options});
}
