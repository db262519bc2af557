import { useEffect, useSyncExternalStore } from 'react';

import { isQueued, type TimelineMessage, type TimelineRow } from '../messages/timelineRows';
import type { Playback } from './playbackStore';
import { usePlaybackStore } from './VoicePlaybackProvider';

export const UNSENT_RECORDING_KEY = 'unsentRecording';

/** A queued message keeps its key once it is sent. */
export function getPlaybackKey(message: TimelineMessage): string {
  return isQueued(message) ? message.id : (message.clientMessageId ?? message.id);
}

/** Re-renders only for the playback of `key`. */
export function usePlayback(key: string): Playback | undefined {
  const { subscribe, getPlayback } = usePlaybackStore();
  return useSyncExternalStore(subscribe, () => {
    const playback = getPlayback();
    return playback?.key === key ? playback : undefined;
  });
}

/** Stops the playback of a message that is deleted or is no longer in `rows`. */
export function usePlaybackCleanup(rows: TimelineRow[]) {
  const store = usePlaybackStore();
  useEffect(() => {
    const key = store.getPlayback()?.key;
    if (key === undefined || key === UNSENT_RECORDING_KEY) return;
    const isListed = rows.some(
      row => row.type === 'message' && row.message.voice && getPlaybackKey(row.message) === key
    );
    if (!isListed) store.stop();
  }, [store, rows]);
}
