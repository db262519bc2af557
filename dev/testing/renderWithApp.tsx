import { act, render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Message } from '../../src/api/types';
import { AppProviders } from '../../src/AppProviders';
import { advanceTime } from './async';
import { startTestApp, type TestAppOptions } from './startTestApp';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

async function prepareApp(options: TestAppOptions) {
  const { services, backend, nativeModules } = await startTestApp(options);

  function Wrapper({ children }: { children: ReactNode }) {
    // Jest has no native view to measure, so SafeAreaProvider takes these values from its parent.
    return (
      <SafeAreaFrameContext value={FRAME}>
        <SafeAreaInsetsContext value={INSETS}>
          <AppProviders nativeModules={nativeModules} services={services}>
            {children}
          </AppProviders>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  }

  const app = {
    services,
    backend,
    nativeModules,
    /** Stores a message on the backend and emits its event. */
    receiveMessage: (roomId: string, overrides: Partial<Message> = {}) =>
      act(async () => backend.emit(backend.data.addMessage(roomId, overrides))),
    setOnline: (isOnline: boolean) => act(async () => nativeModules.network.setOnline(isOnline)),
  };
  return { app, wrapper: Wrapper };
}

/** Renders `element` under every provider but navigation, on the real data layer. */
export async function renderWithApp(element: ReactElement, options: TestAppOptions = {}) {
  const { app, wrapper } = await prepareApp(options);
  render(element, { wrapper });
  return app;
}

export async function renderHookWithApp<Result>(
  useHook: () => Result,
  options: TestAppOptions = {}
) {
  const { app, wrapper } = await prepareApp(options);
  return { ...app, result: renderHook(useHook, { wrapper }).result };
}

/** With Jest's fake timers, runs pending requests and the renders that follow them. */
export async function flushUpdates() {
  await act(() => advanceTime(10));
}
