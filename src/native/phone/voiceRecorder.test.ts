import { unlink } from '@dr.pogodin/react-native-fs';
import Sound from 'react-native-nitro-sound';

import { voiceRecorder } from './voiceRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
  stat: async () => ({ size: 4000 }),
  exists: async () => true,
  unlink: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(async () => ''),
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
}));

const onProgress = jest.fn();
const getRecordedPath = () => jest.mocked(Sound.startRecorder).mock.lastCall![0];

async function startRecording(currentMetering = -30) {
  const recording = await voiceRecorder.start(onProgress);
  const [emitProgress] = jest.mocked(Sound.addRecordBackListener).mock.lastCall!;
  emitProgress({ currentPosition: 1200.4, currentMetering });
  return recording;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %i dB as level %d', async (decibels, level) => {
  await startRecording(decibels);

  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1200, level });
});

test('resolves an MP4 file with its duration', async () => {
  const recording = await startRecording();

  expect(await recording.stop()).toEqual({
    uri: `file://${getRecordedPath()}`,
    name: 'voice.m4a',
    mime: 'audio/mp4',
    bytes: 4000,
    durationMs: 1200,
  });
});

test('deletes a cancelled recording', async () => {
  await (await startRecording()).cancel();

  expect(unlink).toHaveBeenCalledWith(getRecordedPath());
});

test('rejects a recording that the system could not finish', async () => {
  jest.mocked(Sound.stopRecorder).mockRejectedValueOnce(new Error('stop failed'));

  await expect((await startRecording()).stop()).rejects.toThrow('no audio');
});
