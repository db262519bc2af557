import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../realtime/useIsOffline';
import { formatDuration } from '../media/formats';
import { useRoom } from '../rooms/useRooms';
import { useProfile } from '../users/useProfiles';
import type { CurrentCall } from './callSlice';
import { describeOutcome } from './callText';
import type { LinkStatus } from './peerLink';

const CLOCK_INTERVAL_MS = 1000;

/** Returns whom the call is with. The first call between two users rings before its room syncs. */
export function useCallParty({ roomId, otherUserId }: CurrentCall) {
  const { t } = useTranslation();
  const { data: room } = useRoom(roomId);
  const userId = otherUserId ?? room?.peerId;
  const profile = useProfile(userId);
  const title = userId
    ? (profile?.displayName ?? t('chat.unknownUser'))
    : (room?.name ?? t('calls.groupCall'));
  return { userId, title, photoId: userId ? profile?.avatarId : room?.photoId };
}

/** Returns the state of the call as a whole, which is the best state among its links. */
export function useConnectionStatus({ phase, linkStatuses }: CurrentCall): LinkStatus {
  const isOffline = useIsOffline();
  const statuses = Object.values(linkStatuses);
  if (phase !== 'active' && phase !== 'outgoing') return 'connected';
  if (isOffline) return 'reconnecting';
  const order = ['connected', 'reconnecting', 'connecting', 'failed'] as const;
  return order.find(status => statuses.includes(status)) ?? 'connected';
}

function useElapsedSeconds(startMs: number | undefined): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (startMs === undefined) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startMs]);
  return startMs === undefined ? 0 : (nowMs - startMs) / 1000;
}

/** Returns the line below the title. It renders its caller each second during a call. */
export function useStatusText(call: CurrentCall): string {
  const { t } = useTranslation();
  const isGroup = useCallParty(call).userId === undefined;
  const connectionStatus = useConnectionStatus(call);
  const duration = formatDuration(useElapsedSeconds(call.activeSinceMs));
  if (call.phase === 'ended') return describeOutcome(call.outcome ?? 'ended', t).title;
  if (call.phase === 'incoming') return t('calls.status.incoming');
  if (connectionStatus !== 'connected') return t(`calls.status.${connectionStatus}`);
  if (call.phase === 'joining' && (isGroup || call.callId)) return t('calls.status.connecting');
  if (call.phase !== 'active') return t('calls.status.calling');
  const participantCount = t('calls.participantCount', { total: call.participants.length });
  return isGroup ? `${participantCount} · ${duration}` : duration;
}
