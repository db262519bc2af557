import type { TFunction } from 'i18next';

import type { Call } from '../api/types';
import { translateErrorCode } from '../i18n/errors';
import { formatDuration } from '../media/formats';
import type { CallOutcome } from './callSlice';

interface CallLine {
  title: string;
  detail: string;
  /** The current user did not get to answer it. */
  isMissed?: boolean;
}

function describeGroupCall(call: Call, t: TFunction): CallLine {
  if (call.state === 'active') {
    const detail = t('calls.participantCount', { total: call.participantIds.length });
    return { title: t('calls.groupCall'), detail };
  }
  const attendees = t('calls.lines.attendeeCount', { total: call.attendeeIds.length });
  const detail = `${formatDuration(call.durationSec ?? 0)} · ${attendees}`;
  return { title: t('calls.lines.groupEnded'), detail };
}

/** Returns the two lines of a call's message, as the user `currentUserId` sees it. */
export function describeCall(call: Call, currentUserId: string, t: TFunction): CallLine {
  if (call.kind === 'group') return describeGroupCall(call, t);
  const isCaller = call.startedBy === currentUserId;
  const title = t('calls.voiceCall');
  const missedLine = { title: t('calls.lines.missed'), detail: title, isMissed: true };
  switch (call.state) {
    case 'ringing':
      return { title, detail: t(isCaller ? 'calls.status.calling' : 'calls.status.incoming') };
    case 'active':
      return { title, detail: t('calls.lines.active') };
    case 'ended':
      return { title, detail: formatDuration(call.durationSec ?? 0) };
    case 'declined':
      return { title, detail: t('calls.lines.declined') };
    case 'missed':
      return isCaller ? { title, detail: t('calls.lines.noAnswer') } : missedLine;
    case 'busy':
      return isCaller
        ? { title, detail: t('calls.lines.busy') }
        : { ...missedLine, detail: t('calls.lines.missedWhileBusy') };
  }
}

/** Returns one line for the chat list. A quote or a pin has no `call`. */
export function getCallPreview(call: Call | undefined, currentUserId: string, t: TFunction) {
  if (!call) return t('calls.voiceCall');
  const { title, detail, isMissed } = describeCall(call, currentUserId, t);
  return isMissed && call.state === 'missed' ? title : `${title} · ${detail}`;
}

export function describeOutcome(outcome: CallOutcome, t: TFunction) {
  switch (outcome) {
    case 'ended':
    case 'declined':
    case 'busy':
    case 'missed':
    case 'removed':
    case 'answered_elsewhere':
    case 'connection_failed':
    case 'network_unavailable':
    case 'microphone_denied':
    case 'microphone_unavailable':
    case 'call_full':
    case 'user_blocked':
    case 'user_unavailable':
      return t(`calls.outcomes.${outcome}`, { returnObjects: true });
    default:
      return { title: t('calls.outcomes.refused'), message: translateErrorCode(outcome, t) };
  }
}
