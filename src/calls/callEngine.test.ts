import { advanceTime, createDeferred } from '../../dev/testing/async';
import {
  callSessions,
  createEndedSession,
  createGroupSession,
} from '../../dev/testing/callFixtures';
import { createApiError } from '../../dev/testing/fixtures';
import { startCallApp } from '../../dev/testing/startCallApp';
import type { CallSession } from '../api/types';
import { DISCONNECTION_TIMEOUT_MS } from './connectionWatcher';

afterEach(() => jest.useRealTimers());

describe('an outgoing call', () => {
  it('plays the ringback until the callee answers', async () => {
    const app = await startCallApp();
    await app.startCall();
    expect(app.callAudio.state.isRingbackPlaying).toBe(true);

    await app.receiveSession(callSessions.accepted);
    expect(app.getCall()).toMatchObject({ phase: 'active', otherUserId: 'u2' });
    expect(app.callAudio.state.isRingbackPlaying).toBe(false);
  });

  it.each(['declined', 'missed'] as const)('releases the microphone when %s', async state => {
    const app = await startCallApp();
    await app.startCall();
    await app.receiveSession(createEndedSession(state));
    expect(app.getCall()).toMatchObject({ phase: 'ended', outcome: state });
    expect(app.webRtc.isMicrophoneOpen).toBe(false);
  });

  it('reports a busy callee', async () => {
    const app = await startCallApp({
      routes: { 'EMIT call:invite': () => createEndedSession('busy') },
    });
    await app.startCall();
    expect(app.getCall()?.outcome).toBe('busy');
  });

  it('releases the microphone after a refusal', async () => {
    const app = await startCallApp({
      routes: { 'EMIT call:invite': () => Promise.reject(createApiError('user_blocked')) },
    });
    await app.startCall();
    expect(app.getCall()?.outcome).toBe('user_blocked');
    expect(app.webRtc.isMicrophoneOpen).toBe(false);
  });

  it('fails at once offline', async () => {
    const app = await startCallApp({ isOnline: false });
    app.calls.startCall('r1');
    expect(app.getCall()?.outcome).toBe('network_unavailable');
  });

  it('rings no one without a microphone', async () => {
    const app = await startCallApp();
    app.webRtc.isBroken = true;
    await app.startCall();
    expect(app.getCall()?.outcome).toBe('microphone_unavailable');
    expect(app.getBodies('call:invite')).toEqual([]);
  });

  it('waits for a socket that is being replaced', async () => {
    const app = await startCallApp();
    app.backend.dropSocket();
    await app.startCall();
    expect(app.getBodies('call:invite')).toEqual([]);

    app.services.handleForeground();
    await advanceTime();
    expect(app.getCall()?.phase).toBe('outgoing');
  });

  it('is ended on the server when it was cancelled during its request', async () => {
    const result = createDeferred<CallSession>();
    const app = await startCallApp({ routes: { 'EMIT call:invite': () => result.promise } });
    await app.startCall();
    app.calls.endCall();
    result.resolve(callSessions.outgoing);
    await advanceTime();
    expect(app.getCall()).toBeUndefined();
    expect(app.getBodies('call:end')).toEqual([{ callId: 'c1' }]);
  });

  it('becomes one active call, without ringing, when both users call at once', async () => {
    const result = createDeferred<CallSession>();
    const app = await startCallApp({ routes: { 'EMIT call:invite': () => result.promise } });
    await app.startCall();
    await app.receiveSession(callSessions.incoming);
    expect(app.callAudio.state.isRingtonePlaying).toBe(false);

    result.resolve(callSessions.answered);
    await advanceTime();
    expect(app.getCall()?.phase).toBe('active');
  });
});

describe('an incoming call', () => {
  it('rings without opening the microphone', async () => {
    const app = await startCallApp();
    await app.receiveSession(callSessions.incoming);
    expect(app.callAudio.state.isRingtonePlaying).toBe(true);
    expect(app.webRtc.isMicrophoneOpen).toBe(false);
  });

  it('stops ringing when another device answers', async () => {
    const app = await startCallApp();
    await app.receiveSession(callSessions.incoming);
    await app.receiveSession(createEndedSession('active', 'answered_elsewhere'));
    expect(app.getCall()).toBeUndefined();
    expect(app.callAudio.state.isRingtonePlaying).toBe(false);
  });

  it('does not ring for an invitation that arrives after its end', async () => {
    const app = await startCallApp();
    await app.receiveSession(createEndedSession('missed'));
    await app.receiveSession(callSessions.incoming);
    expect(app.getCall()).toBeUndefined();
  });

  it('can be answered again after the microphone failed', async () => {
    const app = await startCallApp();
    await app.receiveSession(callSessions.incoming);
    app.webRtc.isBroken = true;
    app.calls.answerCall();
    await advanceTime();
    expect(app.getCall()).toMatchObject({ phase: 'incoming', outcome: 'microphone_unavailable' });
  });

  it('shows a notification that names the caller in the background', async () => {
    const app = await startCallApp();
    void app.services.handleBackground();
    await app.receiveSession(callSessions.incoming);
    expect(app.callAudio.state.incomingCall).toMatchObject({ callId: 'c1', title: 'Lek' });
  });

  it('is answered by a notification action that precedes its session', async () => {
    const app = await startCallApp();
    await app.callAudio.respond({ action: 'answer', callId: 'c1' });
    await app.receiveSession(callSessions.incoming);
    expect(app.getCall()?.phase).toBe('active');
    expect(app.callAudio.state.isRingtonePlaying).toBe(false);
  });

  it('sends a decline that was made offline once the socket returns', async () => {
    const app = await startCallApp();
    await app.receiveSession(callSessions.incoming);
    app.network.setOnline(false);
    app.calls.endCall();
    app.network.setOnline(true);
    await advanceTime();
    expect(app.getCall()).toBeUndefined();
    expect(app.getBodies('call:end')).toEqual([{ callId: 'c1' }]);
  });
});

describe('an active call', () => {
  it('refuses a call in another room', async () => {
    const app = await startCallApp();
    await app.connectCall();
    expect(app.calls.startCall('r2')).toBe(false);
  });

  it('mutes at once offline, and tells the server once the socket returns', async () => {
    const app = await startCallApp();
    await app.connectCall();
    app.network.setOnline(false);
    app.calls.setMuted(true);
    expect(app.webRtc.isMuted).toBe(true);

    app.network.setOnline(true);
    await advanceTime();
    expect(app.getBodies('call:mute')).toEqual([{ callId: 'c1', muted: true }]);
  });

  it('ends when the server no longer has it', async () => {
    const app = await startCallApp();
    await app.connectCall();
    app.backend.setRoute('EMIT call:sync', () => ({}));
    app.backend.dropSocket();
    app.services.handleForeground();
    await advanceTime();
    expect(app.getCall()?.outcome).toBe('connection_failed');
  });

  it('ends when the socket stays away', async () => {
    const app = await startCallApp();
    await app.connectCall();
    app.backend.dropSocket();
    await advanceTime(DISCONNECTION_TIMEOUT_MS);
    expect(app.getCall()?.outcome).toBe('connection_failed');
  });

  it('releases the microphone when the user is removed', async () => {
    const app = await startCallApp();
    await app.connectCall();
    await app.receiveSession(createEndedSession('active', 'removed'));
    expect(app.getCall()?.outcome).toBe('removed');
    expect(app.webRtc.isMicrophoneOpen).toBe(false);
  });

  it('releases the microphone and the audio session on sign-out', async () => {
    const app = await startCallApp();
    await app.connectCall();
    void app.services.session.signOut();
    await advanceTime();
    expect(app.webRtc.isMicrophoneOpen).toBe(false);
    expect(app.callAudio.state.routes).toBeNull();
  });

  it('is left when the server lists a device that lost it in a crash', async () => {
    const app = await startCallApp();
    await app.receiveSession(createGroupSession(['u2', 'me']));
    expect(app.getBodies('call:end')).toEqual([{ callId: 'c1' }]);
  });
});
