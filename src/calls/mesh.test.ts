import { advanceTime } from '../../dev/testing/async';
import {
  callSessions,
  createGroupSession,
  createParticipant,
} from '../../dev/testing/callFixtures';
import { startCallApp } from '../../dev/testing/startCallApp';
import { CONNECTION_TIMEOUT_MS, DISCONNECTED_DELAY_MS, RESTART_INTERVAL_MS } from './peerLink';
import { HOLD_DURATION_MS, POLL_INTERVAL_MS } from './speakerDetector';

afterEach(() => jest.useRealTimers());

async function joinGroupCall(userIds: string[]) {
  const app = await startCallApp({
    routes: { 'EMIT call:join': () => createGroupSession(userIds) },
  });
  await app.startCall('r1', 'c1');
  return app;
}

describe('negotiation', () => {
  it('offers only to the participants who joined earlier', async () => {
    const app = await joinGroupCall(['u2', 'u3', 'me', 'u4']);
    expect(app.webRtc.connections).toHaveLength(3);
    expect(app.getBodies('call:signal')).toMatchObject([
      { type: 'offer', toPeerId: 'peer-u2' },
      { type: 'offer', toPeerId: 'peer-u3' },
    ]);
  });

  it('answers an offer that arrived before the session that names its sender', async () => {
    const app = await joinGroupCall(['me']);
    await app.receiveSignal({ type: 'offer', sdp: 'offer' });
    await app.receiveSession(createGroupSession(['me', 'u2']));
    expect(app.getBodies('call:signal')).toMatchObject([{ type: 'answer', toPeerId: 'peer-u2' }]);
  });

  it('holds candidates until the remote description is set', async () => {
    const app = await joinGroupCall(['me', 'u2']);
    const addCandidate = jest.spyOn(app.webRtc.connections[0]!, 'addIceCandidate');
    await app.receiveSignal({ type: 'candidate', candidate: { candidate: 'host' } });
    expect(addCandidate).not.toHaveBeenCalled();

    await app.receiveSignal({ type: 'offer', sdp: 'offer' });
    expect(addCandidate).toHaveBeenCalledWith({ candidate: 'host' });
  });

  it('repeats an unanswered offer with its candidates', async () => {
    const app = await joinGroupCall(['u2', 'me']);
    app.webRtc.connections[0]!.listener.onIceCandidate({ candidate: 'host' });
    await advanceTime(RESTART_INTERVAL_MS);
    const signals = [{ sdp: 'offer' }, { type: 'candidate' }];
    expect(app.getBodies('call:signal')).toMatchObject([...signals, ...signals]);
  });

  it('closes only the connection of a participant who left', async () => {
    const app = await joinGroupCall(['u2', 'u3', 'me']);
    await app.receiveSession(createGroupSession(['u3', 'me'], { version: 4 }));
    expect(app.webRtc.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });
});

describe('recovery', () => {
  it('restarts ICE after a change of network, and reconnects with the answer', async () => {
    const app = await startCallApp();
    await app.connectCall();
    app.network.setOnline(false);
    app.network.setOnline(true);
    await advanceTime();
    expect(app.getCall()?.linkStatuses).toEqual({ 'peer-u2': 'reconnecting' });
    expect(app.getBodies('call:signal').at(-1)).toMatchObject({ sdp: 'restart-offer' });

    await app.receiveSignal({ type: 'answer', sdp: 'answer' });
    expect(app.getCall()?.linkStatuses).toEqual({ 'peer-u2': 'connected' });
  });

  it('leaves a working connection alone when the foreground replaces the socket', async () => {
    const app = await startCallApp();
    await app.connectCall();
    app.backend.dropSocket();
    app.services.handleForeground();
    await advanceTime(RESTART_INTERVAL_MS);
    expect(app.getBodies('call:signal')).toHaveLength(1);
  });

  it('asks the offering side for a restart after a disconnection', async () => {
    const app = await joinGroupCall(['me', 'u2']);
    app.webRtc.connections[0]!.listener.onStateChange('connected');
    app.webRtc.connections[0]!.listener.onStateChange('disconnected');
    await advanceTime(DISCONNECTED_DELAY_MS);
    expect(app.getBodies('call:signal')).toMatchObject([{ type: 'restart' }]);
  });

  it("repeats its offer when a peer's socket returns", async () => {
    const app = await joinGroupCall(['u2', 'me']);
    const participants = [createParticipant('u2', { connected: false }), createParticipant('me')];
    await app.receiveSession(createGroupSession(['u2', 'me'], { version: 3, participants }));
    await app.receiveSession(createGroupSession(['u2', 'me'], { version: 4 }));
    expect(app.getBodies('call:signal')).toMatchObject([{ type: 'offer' }, { type: 'offer' }]);
  });

  it('ends a direct call whose connection never opens', async () => {
    const app = await startCallApp();
    await app.startCall();
    await app.receiveSession(callSessions.accepted);
    await advanceTime(CONNECTION_TIMEOUT_MS);
    expect(app.getCall()?.outcome).toBe('connection_failed');
    expect(app.getBodies('call:end')).toEqual([{ callId: 'c1' }]);
  });

  it('stays in a group call when one connection fails', async () => {
    const app = await joinGroupCall(['u2', 'u3', 'me']);
    app.webRtc.connections[0]!.listener.onStateChange('connected');
    await advanceTime(CONNECTION_TIMEOUT_MS);
    expect(app.getCall()).toMatchObject({
      phase: 'active',
      linkStatuses: { 'peer-u2': 'connected', 'peer-u3': 'failed' },
    });
  });
});

it('marks a participant as speaking until a pause outlasts the hold', async () => {
  const app = await joinGroupCall(['u2', 'me']);
  const connection = app.webRtc.connections[0]!;
  connection.levels = { local: 0, remote: 0.3 };
  await advanceTime(POLL_INTERVAL_MS);
  connection.levels = { local: 0, remote: 0 };
  await advanceTime(POLL_INTERVAL_MS);
  expect(app.getCall()?.speakingPeerIds).toEqual(['peer-u2']);

  await advanceTime(HOLD_DURATION_MS);
  expect(app.getCall()?.speakingPeerIds).toEqual([]);
});
