import { createFakeVoicePlayer } from '../../dev/fakes/voicePlayer';
import { createDeferred } from '../../dev/testing/async';
import { createPlaybackStore } from './playbackStore';

function createStore() {
  const player = createFakeVoicePlayer();
  const store = createPlaybackStore(player);
  async function toggle(key: string, loadUri = async () => `file:///${key}`) {
    store.toggle(key, loadUri);
    await new Promise(resolve => setImmediate(resolve));
  }
  return { player, store, toggle };
}

test('toggling the playing message pauses it', async () => {
  const { player, toggle } = createStore();
  await toggle('a');

  await toggle('a');

  expect(player.current).toMatchObject({ uri: 'file:///a', isPaused: true });
});

test('the chosen speed applies to the next message', async () => {
  const { player, store, toggle } = createStore();
  await toggle('a');
  store.cycleSpeed();

  await toggle('b');

  expect(player.current).toMatchObject({ uri: 'file:///b', speed: 1.5 });
});

test('the speed cycles through 1.5, 2 and 1', async () => {
  const { player, store, toggle } = createStore();
  await toggle('a');

  const speeds = [0, 1, 2].map(() => {
    store.cycleSpeed();
    return player.current?.speed;
  });

  expect(speeds).toEqual([1.5, 2, 1]);
});

test('a download that ends after a stop does not play', async () => {
  const { player, store, toggle } = createStore();
  const download = createDeferred<string>();
  await toggle('a', () => download.promise);

  store.stop();
  download.resolve('file:///a');
  await new Promise(resolve => setImmediate(resolve));

  expect(player.current).toBeNull();
});

test('a file that cannot be decoded is reported as failed', async () => {
  const { player, store, toggle } = createStore();
  await toggle('a');

  player.current?.onEnd('failed');

  expect(store.getPlayback()).toMatchObject({ key: 'a', status: 'failed' });
});
