import type { CallSession, CallSignal } from '../../src/api/types';
import { advanceTime } from './async';
import { callSessions } from './callFixtures';
import { createRoom } from './fixtures';
import { startTestApp, type TestAppOptions } from './startTestApp';

/** Starts the data layer on Jest's fake timers, with a server that accepts every call request. */
export async function startCallApp({ routes, ...options }: TestAppOptions = {}) {
  jest.useFakeTimers();
  const app = await startTestApp({
    rooms: [createRoom()],
    routes: {
      'EMIT call:invite': () => callSessions.outgoing,
      'EMIT call:join': () => callSessions.answered,
      'EMIT call:end': () => undefined,
      'EMIT call:mute': () => undefined,
      'EMIT call:signal': () => undefined,
      ...routes,
    },
    ...options,
  });
  await advanceTime();
  const { backend, nativeModules, services } = app;
  const { calls } = services.session.getEngine();

  async function receiveSession(session: CallSession) {
    backend.setRoute('EMIT call:sync', () => (session.endReason ? {} : { session }));
    backend.emitEvent(session.endReason ? 'call:end' : 'call:join', session);
    await advanceTime();
  }

  async function startCall(roomId = 'r1', callId?: string) {
    calls.startCall(roomId, callId);
    await advanceTime();
  }

  async function receiveSignal(signal: Partial<CallSignal> & Pick<CallSignal, 'type'>) {
    const address = { callId: 'c1', fromPeerId: 'peer-u2', toPeerId: 'peer-me' };
    backend.emitEvent('call:signal', { ...address, ...signal });
    await advanceTime();
  }

  return {
    ...app,
    ...nativeModules,
    calls,
    startCall,
    receiveSession,
    receiveSignal,
    getCall: () => services.store.getState().call.current,
    getBodies: (eventName: string) =>
      backend.getRequests(`EMIT ${eventName}`).map(({ body }) => body),
    /** Answers a call from `u2`, and connects it. This device makes the offers. */
    async connectCall() {
      await receiveSession(callSessions.incoming);
      calls.answerCall();
      await advanceTime();
      await receiveSession(callSessions.answered);
      await receiveSignal({ type: 'answer', sdp: 'answer' });
      nativeModules.webRtc.connections[0]?.listener.onStateChange('connected');
    },
  };
}
