import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchDevices, revokeDevice } from '@/services/devices';
import type { DeviceSummary } from '@/services/generated';
import { endSession } from '@/stores/session';

import { queryKeys } from './queryKeys';

export function useDevices() {
  // No event announces a new device, so the list is refetched whenever it opens.
  return useQuery({ queryKey: queryKeys.devices, queryFn: fetchDevices, staleTime: 0 });
}

export function useRevokeDevice() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (device: DeviceSummary) => revokeDevice(device.id),
    onSuccess: (_, device) => device.isCurrent && endSession('device_revoked'),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.devices }),
  });
}
