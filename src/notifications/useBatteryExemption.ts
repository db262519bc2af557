import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useErrorToast } from '../components/useErrorToast';
import { subscribeToAppState } from '../components/useIsAppActive';
import { useNativeModules } from '../native/NativeModulesContext';

const DISMISSAL_KEY = 'batteryOfferDismissed';

/** Tracks Android's battery-optimisation exemption, which keeps the socket open during Doze. */
export function useBatteryExemption() {
  const { permissions, storage } = useNativeModules();
  const showError = useErrorToast();
  const { data, refetch } = useQuery({
    queryKey: ['batteryExemption'],
    queryFn: async () => ({
      status: await permissions.check('background'),
      isDismissed: (await storage.getItem(DISMISSAL_KEY)) !== null,
    }),
  });
  const options = { onSuccess: () => refetch(), onError: showError };
  const request = useMutation({ ...options, mutationFn: () => permissions.request('background') });
  const dismissal = useMutation({
    ...options,
    mutationFn: () => storage.setItem(DISMISSAL_KEY, 'true'),
  });

  // The user grants the exemption in the system settings.
  useEffect(() => subscribeToAppState(() => void refetch()), [refetch]);

  const isMissing = data?.status === 'denied';
  return {
    isMissing,
    isOffered: isMissing && !data.isDismissed,
    request: () => request.mutate(),
    dismissOffer: () => dismissal.mutate(),
  };
}
