import { stopStream } from '../../src/native/rtcAdapter';
import {
  convertDecibelsToLevel,
  LEVEL_INTERVAL_MS,
  type RecordedVoice,
  type RecordingProgress,
  type VoiceRecorder,
} from '../../src/native/voiceRecorder';
import { encodeWav } from './wav';

const AAC_TYPE = 'audio/mp4;codecs=mp4a.40.2';
/** Sufficient for speech, at 1.9 MB per minute. */
const WAV_SAMPLE_RATE = 16_000;

/** Returns the function that stops the events. */
function reportProgress(stream: MediaStream, onProgress: (progress: RecordingProgress) => void) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const startedAtMs = performance.now();

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    onProgress({
      elapsedMs: Math.round(performance.now() - startedAtMs),
      level: convertDecibelsToLevel(10 * Math.log10(power)),
    });
  }, LEVEL_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    void context.close();
  };
}

/** iOS plays neither WebM nor Ogg, so a recording that is not AAC is converted to WAV. */
async function createVoiceFile(recording: Blob, isAac: boolean): Promise<RecordedVoice> {
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: WAV_SAMPLE_RATE });
  const audio = await decoder.decodeAudioData(await recording.arrayBuffer());
  const [name, mime] = isAac ? ['voice.m4a', 'audio/mp4'] : ['voice.wav', 'audio/wav'];
  const content = isAac ? recording : encodeWav(audio.getChannelData(0), WAV_SAMPLE_RATE);
  const file = new Blob([content], { type: mime });
  const durationMs = Math.ceil(audio.duration * 1000);
  return { uri: URL.createObjectURL(file), name, mime, bytes: file.size, durationMs };
}

export const voiceRecorder: VoiceRecorder = {
  async start(onProgress) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
    const isAac = MediaRecorder.isTypeSupported(AAC_TYPE);
    const recorder = new MediaRecorder(stream, isAac ? { mimeType: AAC_TYPE } : {});
    // Without a time slice there is one event, also when the microphone is unplugged.
    const recording = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();
    const stopProgress = reportProgress(stream, onProgress);

    function stopCapture() {
      stopProgress();
      recorder.stop();
      stopStream(stream);
    }

    return {
      async stop() {
        stopCapture();
        return createVoiceFile(await recording, isAac);
      },
      cancel: async () => stopCapture(),
    };
  },
};
