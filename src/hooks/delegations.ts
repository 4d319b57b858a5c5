import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateKeys } from '@/cache/invalidation';
import { createDelegation, endDelegation, fetchDelegationOverview } from '@/services/delegations';

import { queryKeys } from './queryKeys';

export function useDelegationOverview() {
  return useQuery({
    queryKey: queryKeys.delegationOverview,
    queryFn: fetchDelegationOverview,
  });
}

/** Reloads after a failure too, because a request without a response may have been applied. */
function useDelegationMutation<Input, Result>(mutationFn: (input: Input) => Promise<Result>) {
  const queryClient = useQueryClient();
  const affectedKeys = [queryKeys.delegations, queryKeys.inbox, queryKeys.dashboard];
  return useMutation({
    mutationFn,
    onSettled: () => void invalidateKeys(queryClient, affectedKeys),
  });
}

export function useCreateDelegation() {
  return useDelegationMutation(createDelegation);
}

export function useEndDelegation() {
  return useDelegationMutation(endDelegation);
}
