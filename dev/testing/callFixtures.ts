import type { Call, CallSession, Schemas } from '../../src/api/types';
import { createProfile } from './fixtures';

export function createParticipant(
  userId: string,
  overrides: Partial<Schemas['CallParticipant']> = {}
): Schemas['CallParticipant'] {
  return { peerId: `peer-${userId}`, userId, muted: false, connected: true, ...overrides };
}

/** Creates the ringing direct call `c1` in room `r1`, from the current user to `u2`. */
export function createCall(overrides: Partial<Call> = {}): Call {
  return {
    id: 'c1',
    roomId: 'r1',
    kind: 'direct',
    state: 'ringing',
    startedBy: 'me',
    calleeId: 'u2',
    startedAt: '2027-01-10T02:00:00Z',
    participantIds: ['me'],
    attendeeIds: ['me'],
    ...overrides,
  };
}

/** Creates a session of `userIds` in joining order. This device takes part if they include `me`. */
export function createCallSession(
  userIds: string[],
  call: Partial<Call> = {},
  overrides: Partial<CallSession> = {}
): CallSession {
  return {
    call: createCall({ participantIds: userIds, ...call }),
    version: userIds.length,
    participants: userIds.map(userId => createParticipant(userId)),
    users: [createProfile()],
    ...(userIds.includes('me') && {
      selfPeerId: 'peer-me',
      ice: { iceServers: [], iceTransportPolicy: 'all' },
    }),
    ...overrides,
  };
}

const FROM_PEER = { startedBy: 'u2', calleeId: 'me' };

export const callSessions = {
  outgoing: createCallSession(['me']),
  accepted: createCallSession(['me', 'u2'], { state: 'active' }),
  incoming: createCallSession(['u2'], FROM_PEER),
  answered: createCallSession(['u2', 'me'], { ...FROM_PEER, state: 'active' }),
};

export function createGroupSession(userIds: string[], overrides: Partial<CallSession> = {}) {
  const call = { kind: 'group', state: 'active', calleeId: undefined } as const;
  return createCallSession(userIds, call, overrides);
}

export function createEndedSession(
  state: Call['state'],
  endReason: CallSession['endReason'] = 'ended'
): CallSession {
  return createCallSession([], { state }, { version: 9, endReason });
}
