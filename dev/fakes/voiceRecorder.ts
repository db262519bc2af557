import type { RecordingProgress, VoiceRecorder } from '../../src/native/voiceRecorder';
import type { FakeFiles } from './files';

/** The `ftyp` box by which the server recognises an M4A file. */
const M4A_HEADER = '\0\0\0\x18ftypM4A \0\0\0\0M4A isom';

export interface FakeVoiceRecorder extends VoiceRecorder {
  isRecording: boolean;
  /** Makes `start` reject. */
  isBroken: boolean;
  /** Reports progress. The last `elapsedMs` becomes the duration of the recording. */
  emitProgress(progress: RecordingProgress): void;
}

export function createFakeVoiceRecorder(files: FakeFiles): FakeVoiceRecorder {
  let listener: ((progress: RecordingProgress) => void) | undefined;
  let durationMs = 0;

  async function stopCapture() {
    recorder.isRecording = false;
    listener = undefined;
  }

  const recorder: FakeVoiceRecorder = {
    isRecording: false,
    isBroken: false,
    emitProgress(progress) {
      durationMs = progress.elapsedMs;
      listener?.(progress);
    },
    async start(onProgress) {
      if (recorder.isBroken) {
        throw new Error('the microphone is unavailable');
      }
      recorder.isRecording = true;
      listener = onProgress;
      durationMs = 0;
      return {
        async stop() {
          await stopCapture();
          if (durationMs === 0) {
            throw new Error('nothing was recorded');
          }
          const source = files.createSource('voice.m4a', 'audio/mp4', M4A_HEADER + durationMs);
          return { ...source, durationMs };
        },
        cancel: stopCapture,
      };
    },
  };
  return recorder;
}
