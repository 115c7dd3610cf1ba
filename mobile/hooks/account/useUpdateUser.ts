import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UpdateUserBody, User } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { useSession } from './useSession';

/** Saves changes to the user. A new role brings its own tabs and threads. */
export function useUpdateUser(): UseMutationResult<
  User,
  Error,
  UpdateUserBody
> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: api.updateMe,
    onSuccess: async user => {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, user);
      void queryClient.invalidateQueries({ queryKey: queryKeys.threadLists });
    },
  });
}
