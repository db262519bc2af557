import { Fragment, useEffect, useState, type ComponentType, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from './AppProviders';
import type { NativeModules } from './native/modules';
import { RootNavigator } from './navigation/RootNavigator';
import { createSocket } from './realtime/socket';
import { startServices, type Services } from './services/services';
import { useSessionStatus } from './state/useSession';

interface AppOptions {
  nativeModules: NativeModules;
  serverUrl: string;
  /** Replaces the welcome and sign-in screens, for a client that signs in another way. */
  signedOutScreen?: ComponentType;
  /** Wraps every screen, inside the providers. */
  frame?: ComponentType<PropsWithChildren>;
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
export function createApp({
  nativeModules,
  serverUrl,
  signedOutScreen: SignedOutScreen,
  frame: Frame = Fragment,
}: AppOptions): ComponentType {
  const startup = startServices({
    nativeModules,
    serverUrl,
    fetch: request => fetch(request),
    createSocket,
    isForeground: AppState.currentState === 'active',
  });
  void startup.then(followAppState);

  function Root() {
    const isSignedOut = useSessionStatus() === 'signedOut';
    return isSignedOut && SignedOutScreen ? <SignedOutScreen /> : <RootNavigator />;
  }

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
        <Frame>
          <Root />
        </Frame>
      </AppProviders>
    );
  };
}
