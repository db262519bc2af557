import { createVoicePlayer } from './voicePlayer';

const mockSound = {
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
  pausePlayer: jest.fn(),
  resumePlayer: jest.fn(),
  seekToPlayer: jest.fn(),
  setPlaybackSpeed: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

const waitForCommands = () => new Promise<void>(resolve => setImmediate(resolve));

function startPlayer(player = createVoicePlayer()) {
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn() };
  player.play({ uri: 'file:///voice.m4a', positionMs: 800, speed: 1.5, ...listeners });
  return { player, ...listeners };
}

beforeEach(() => jest.resetAllMocks());

test('seeks only after the file has started', async () => {
  let finishStart = () => {};
  mockSound.startPlayer.mockReturnValue(new Promise<void>(resolve => (finishStart = resolve)));
  startPlayer();
  await waitForCommands();
  expect(mockSound.seekToPlayer).not.toHaveBeenCalled();

  finishStart();
  await waitForCommands();

  expect(mockSound.seekToPlayer).toHaveBeenCalledWith(800);
});

test('reports no position that precedes a seek', async () => {
  const { onProgress } = startPlayer();
  const [emitProgress] = mockSound.addPlayBackListener.mock.lastCall;

  emitProgress({ currentPosition: 0 });
  await waitForCommands();
  emitProgress({ currentPosition: 900 });

  expect(onProgress.mock.calls).toEqual([[900]]);
});

test('applies a speed that was set during a pause when it resumes', async () => {
  const { player } = startPlayer();
  await waitForCommands();
  player.pause();
  player.setSpeed(2);
  await waitForCommands();
  expect(mockSound.setPlaybackSpeed).toHaveBeenLastCalledWith(1.5);

  player.resume();
  await waitForCommands();

  expect(mockSound.setPlaybackSpeed).toHaveBeenLastCalledWith(2);
});

test('ends a playback when the next one starts', () => {
  const first = startPlayer();

  startPlayer(first.player);

  expect(first.onEnd.mock.calls).toEqual([['stopped']]);
});

test('reports one failure for a file that does not start', async () => {
  mockSound.startPlayer.mockRejectedValue(new Error('unsupported format'));
  mockSound.seekToPlayer.mockRejectedValue(new Error('No player instance'));

  const { onEnd } = startPlayer();
  await waitForCommands();

  expect(onEnd.mock.calls).toEqual([['failed']]);
});
