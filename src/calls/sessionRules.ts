import type { CallSession } from '../api/types';
import type { CallOutcome, CurrentCall } from './callSlice';

/** Returns the fields of the current call that follow a session in which this device takes part. */
export function getParticipation(
  { call, participants, selfPeerId }: CallSession,
  current: CurrentCall
): Partial<CurrentCall> {
  const isActive = call.state === 'active';
  const self = participants.find(({ peerId }) => peerId === selfPeerId);
  const isCaller = self?.userId === call.startedBy;
  return {
    phase: isActive ? 'active' : 'outgoing',
    callId: call.id,
    otherUserId: call.calleeId && (isCaller ? call.calleeId : call.startedBy),
    participants,
    selfPeerId,
    activeSinceMs: isActive ? (current.activeSinceMs ?? Date.now()) : undefined,
  };
}

/** Returns what to tell the user about a session with an `endReason`, if anything. */
export function getOutcome(
  { call, endReason }: CallSession,
  current: CurrentCall
): CallOutcome | undefined {
  if (current.phase === 'incoming') return undefined;
  if (endReason === 'removed' || endReason === 'answered_elsewhere') return endReason;
  if (call.state === 'busy') return 'busy';
  const isCaller = current.phase === 'outgoing';
  return isCaller && (call.state === 'declined' || call.state === 'missed') ? call.state : 'ended';
}
