import { stat, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import Sound, { type AudioSet } from 'react-native-nitro-sound';

import { convertDecibelsToLevel, LEVEL_INTERVAL_MS, type VoiceRecorder } from '../voiceRecorder';
import { removeIfPresent, toFileUri } from './fileSystem';

/** The library's default format is AAC in MP4 on both platforms. This takes 240 kB per minute. */
const SPEECH_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};

export const voiceRecorder: VoiceRecorder = {
  async start(onProgress) {
    // The library takes a path, not a URI, and iOS derives the container from its extension.
    const path = `${TemporaryDirectoryPath}/voice-${Date.now()}.m4a`;
    let durationMs = 0;

    Sound.setSubscriptionDuration(LEVEL_INTERVAL_MS / 1000);
    await Sound.startRecorder(path, SPEECH_SETTINGS, true);
    Sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
      durationMs = Math.round(currentPosition);
      onProgress({ elapsedMs: durationMs, level: convertDecibelsToLevel(currentMetering) });
    });

    /** Android rejects when it has not received any audio yet. */
    function stopCapture(): Promise<boolean> {
      Sound.removeRecordBackListener();
      return Sound.stopRecorder().then(
        () => durationMs > 0,
        () => false
      );
    }

    return {
      async stop() {
        if (!(await stopCapture())) {
          await removeIfPresent(path);
          throw new Error(`the recording has no audio after ${durationMs} ms`);
        }
        const { size: bytes } = await stat(path);
        return { uri: toFileUri(path), name: 'voice.m4a', mime: 'audio/mp4', bytes, durationMs };
      },
      async cancel() {
        await stopCapture();
        await removeIfPresent(path);
      },
    };
  },
};
