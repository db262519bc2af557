export const POLL_INTERVAL_MS = 250;
/** About -34 dBFS: above a suppressed background and below quiet speech. */
const SPEECH_LEVEL = 0.02;
/** Bridges the pauses between words, so that the indicator does not flicker. */
export const HOLD_DURATION_MS = 900;

interface SpeakerDetectorOptions {
  getAudioLevels(): Promise<Map<string, number>>;
  onChange(speakingPeerIds: string[]): void;
}

/** Polls the audio levels and reports who is speaking. Returns the function that stops it. */
export function startSpeakerDetector({ getAudioLevels, onChange }: SpeakerDetectorOptions) {
  const lastSpeechTimes = new Map<string, number>();
  let speakingPeerIds: string[] = [];
  let isStopped = false;
  let timer = setTimeout(pollLevels, POLL_INTERVAL_MS);

  function applyLevels(levels: Map<string, number>) {
    if (isStopped) return;
    const nowMs = Date.now();
    levels.forEach((level, peerId) => level >= SPEECH_LEVEL && lastSpeechTimes.set(peerId, nowMs));
    const peerIds = [...levels.keys()].filter(
      peerId => nowMs - (lastSpeechTimes.get(peerId) ?? -Infinity) < HOLD_DURATION_MS
    );
    timer = setTimeout(pollLevels, POLL_INTERVAL_MS);
    if (peerIds.join() !== speakingPeerIds.join()) {
      speakingPeerIds = peerIds;
      onChange(peerIds);
    }
  }

  function pollLevels() {
    // A connection that closes during the poll rejects it.
    getAudioLevels().then(applyLevels, () => applyLevels(new Map()));
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
