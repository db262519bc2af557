const SAMPLE_RATE = 8000;
const FADE_SEC = 0.02;

interface TonePattern {
  periodSec: number;
  volume: number;
  notes: { frequencyHz: number; startSec: number; durationSec: number }[];
}

export const RINGTONE: TonePattern = {
  periodSec: 2.4,
  volume: 0.3,
  notes: [659, 880, 659, 880].map((frequencyHz, index) => ({
    frequencyHz,
    startSec: index * 0.25,
    durationSec: 0.2,
  })),
};

/** The ringing tone of the Thai telephone network. */
export const RINGBACK: TonePattern = {
  periodSec: 5,
  volume: 0.15,
  notes: [{ frequencyHz: 400, startSec: 0, durationSec: 1 }],
};

function renderPattern({ periodSec, volume, notes }: TonePattern): AudioBuffer {
  const buffer = new AudioBuffer({ length: periodSec * SAMPLE_RATE, sampleRate: SAMPLE_RATE });
  for (const { frequencyHz, startSec, durationSec } of notes) {
    const samples = Float32Array.from({ length: durationSec * SAMPLE_RATE }, (_, index) => {
      const timeSec = index / SAMPLE_RATE;
      const envelope = Math.min(1, timeSec / FADE_SEC, (durationSec - timeSec) / FADE_SEC);
      return volume * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
    });
    buffer.copyToChannel(samples, 0, startSec * SAMPLE_RATE);
  }
  return buffer;
}

/** Loops a buffer rather than using a timer, which a browser throttles in a background tab. */
export function createTone(pattern: TonePattern) {
  let context: AudioContext | undefined;
  return {
    start() {
      if (context) {
        return;
      }
      context = new AudioContext();
      const buffer = renderPattern(pattern);
      const source = new AudioBufferSourceNode(context, { buffer, loop: true });
      source.connect(context.destination);
      source.start();
    },
    stop() {
      void context?.close();
      context = undefined;
    },
  };
}
