import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from './AppProviders';
import type { NativeModules } from './native/modules';
import { RootNavigator } from './navigation/RootNavigator';
import { createSocket } from './realtime/socket';
import { startServices, type Services } from './state/services';

interface AppProps {
  nativeModules: NativeModules;
  serverUrl: string;
}

function useStartedServices({ nativeModules, serverUrl }: AppProps): Services | undefined {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    let isCurrent = true;
    const started = startServices({
      nativeModules,
      serverUrl,
      fetch: request => fetch(request),
      createSocket,
    });
    void started.then(result => isCurrent && setServices(result));
    return () => {
      isCurrent = false;
      void started.then(result => result.stop());
    };
  }, [nativeModules, serverUrl]);
  return services;
}

function useAppLifecycle(services: Services | undefined) {
  useEffect(() => {
    // iOS also reports `inactive`, as under the notification shade, where the socket stays alive.
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        isInBackground = true;
        void services?.handleBackground();
      } else if (state === 'active' && isInBackground) {
        isInBackground = false;
        services?.handleForeground();
      }
    });
    return () => subscription.remove();
  }, [services]);
}

export function App({ nativeModules, serverUrl }: AppProps) {
  const services = useStartedServices({ nativeModules, serverUrl });
  useAppLifecycle(services);

  if (!services) {
    return null;
  }
  return (
    <AppProviders nativeModules={nativeModules} services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
