import { LIMITS } from '../api/limits';
import type { Voice } from '../api/types';
import type { RecordedVoice, Recording, VoiceRecorder } from '../native/voiceRecorder';
import { createWaveform } from './levels';

export const MAX_RECORDING_MS = LIMITS.voiceMaxSeconds * 1000;

export type StopReason = 'user' | 'limit' | 'interruption';

export interface UnsentRecording {
  recording: RecordedVoice;
  voice: Voice;
}

export interface CaptureState {
  phase: 'recording' | 'stopping';
  elapsedMs: number;
  /** From 0 to 1, oldest first. */
  levels: number[];
}

export type RecordingState =
  | { phase: 'idle' | 'starting' }
  | CaptureState
  | ({ phase: 'stopped'; reason: StopReason } & UnsentRecording);

/** Drives one recording at a time. A stopped recording is kept until `reset`. */
export function createRecordingSession(recorder: VoiceRecorder, onEmptyRecording: () => void) {
  const listeners = new Set<() => void>();
  let state: RecordingState = { phase: 'idle' };
  let capture: Recording | undefined;

  function setState(nextState: RecordingState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  function reset() {
    capture?.cancel().catch((error: unknown) => console.warn('recording was not cancelled', error));
    capture = undefined;
    setState({ phase: 'idle' });
  }

  /** Resolves undefined when nothing was recorded. */
  async function stop(reason: StopReason): Promise<UnsentRecording | undefined> {
    if (state.phase === 'starting') reset();
    if (state.phase === 'stopped') return state;
    if (state.phase !== 'recording' || !capture) return undefined;
    const stopping: CaptureState = { ...state, phase: 'stopping' };
    const result = capture.stop().catch(() => undefined);
    capture = undefined;
    setState(stopping);
    const recording = await result;
    if (state !== stopping) return undefined;
    if (!recording) {
      reset();
      onEmptyRecording();
      return undefined;
    }
    // A late progress event lets the file exceed the limit, which the server would refuse.
    const durationMs = Math.min(MAX_RECORDING_MS, Math.max(1, Math.round(recording.durationMs)));
    const voice = { durationMs, waveform: createWaveform(stopping.levels) };
    setState({ phase: 'stopped', reason, recording, voice });
    return { recording, voice };
  }

  /** Rejects when the microphone is unavailable. */
  async function start() {
    if (state.phase !== 'idle') return;
    const starting: RecordingState = { phase: 'starting' };
    setState(starting);
    try {
      const startedCapture = await recorder.start(({ elapsedMs, level }) => {
        if (state.phase !== 'recording') return;
        setState({ phase: 'recording', elapsedMs, levels: [...state.levels, level] });
        if (elapsedMs >= MAX_RECORDING_MS) void stop('limit');
      });
      if (state !== starting) return await startedCapture.cancel();
      capture = startedCapture;
      setState({ phase: 'recording', elapsedMs: 0, levels: [] });
    } catch (error) {
      if (state === starting) reset();
      throw error;
    }
  }

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start,
    stop,
    reset,
  };
}
