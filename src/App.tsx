import { useEffect, useState, type ComponentType } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from './AppProviders';
import type { NativeModules } from './native/modules';
import { RootNavigator } from './navigation/RootNavigator';
import { createSocket } from './realtime/socket';
import { startServices, type Services } from './state/services';

interface AppOptions {
  nativeModules: NativeModules;
  serverUrl: string;
}

function followAppState(services: Services) {
  // iOS also reports `inactive`, as under the notification shade, where the socket stays alive.
  function applyAppState() {
    const { isForeground } = services.store.getState().device;
    if (AppState.currentState === 'background' && isForeground) {
      void services.handleBackground();
    } else if (AppState.currentState === 'active' && !isForeground) {
      services.handleForeground();
    }
  }

  AppState.addEventListener('change', applyAppState);
  applyAppState();
}

/**
 * Starts the data layer for the life of the process, and returns the root component. Android also
 * runs the process without mounting it: for the foreground service, a Confirm action or a reboot.
 */
export function createApp({ nativeModules, serverUrl }: AppOptions): ComponentType {
  const startup = startServices({
    nativeModules,
    serverUrl,
    fetch: request => fetch(request),
    createSocket,
    isForeground: AppState.currentState === 'active',
  });
  void startup.then(followAppState);

  return function App() {
    const [services, setServices] = useState<Services>();
    useEffect(() => {
      void startup.then(setServices);
    }, []);

    if (!services) {
      return null;
    }
    return (
      <AppProviders nativeModules={nativeModules} services={services}>
        <RootNavigator />
      </AppProviders>
    );
  };
}
