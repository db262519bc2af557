import { useQueryClient } from '@tanstack/react-query';

import type { Device, Schemas } from '../api/types';
import { queryKeys } from '../cache/cache';
import type { CachedQuery } from '../cache/useCachedQuery';
import { useFetchedQuery } from '../cache/useFetchedQuery';
import { useEngineMutation, type Mutation } from '../state/useMutations';

const DEVICES_KEY = ['devices'];
/** No event announces a device, and a linked computer appears only once it collects its session. */
const DEVICES_POLL_INTERVAL_MS = 5000;

export function useDevices(): CachedQuery<Device[]> {
  return useFetchedQuery(DEVICES_KEY, async ({ api }) => (await api.devices.list()).devices, {
    refetchInterval: query => (query.state.data ? DEVICES_POLL_INTERVAL_MS : false),
  });
}

export function useRevokeDevice(): Mutation<string, void> {
  const queryClient = useQueryClient();
  return useEngineMutation(async ({ api }, deviceId) => {
    await api.devices.revoke(deviceId);
    const queryKey = queryKeys.load(DEVICES_KEY);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Device[]>(queryKey, devices =>
      devices?.filter(({ id }) => id !== deviceId)
    );
  });
}

export function usePreviewDesktopLink(): Mutation<string, Schemas['DesktopLinkPreview']> {
  return useEngineMutation(({ api }, token) => api.desktopLinks.preview({ token }));
}

export function useApproveDesktopLink(): Mutation<string, void> {
  return useEngineMutation(({ api }, token) => api.desktopLinks.approve({ token }));
}
