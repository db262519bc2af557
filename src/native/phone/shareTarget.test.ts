import { AppState } from 'react-native';

import { shareTarget } from './shareTarget';
import NativeShareTarget from './specs/NativeShareTarget';

jest.mock('./specs/NativeShareTarget', () => ({
  getStoredShares: jest.fn(),
  deleteShare: jest.fn(),
  setExtensionFile: jest.fn(),
  onShareStored: jest.fn(() => ({ remove: jest.fn() })),
}));

/** Makes the native module return one share for each entry of `manifestsById`. */
function storeShares(manifestsById: Record<string, object>) {
  const defaults = { receivedAt: 0, text: '', files: [], rejectedFiles: [], destinations: [] };
  jest.mocked(NativeShareTarget.getStoredShares).mockResolvedValue(
    Object.entries(manifestsById).map(([id, manifest]) => ({
      id,
      directoryUri: `file:///shares/${id}/`,
      manifestJson: JSON.stringify({ ...defaults, ...manifest }),
    }))
  );
}

beforeEach(() => jest.clearAllMocks());

test('resolves the stored names of a video and its poster to URIs', async () => {
  storeShares({ a: { files: [{ storedName: '1.mp4', posterStoredName: '2.jpg' }] } });

  const [share] = await shareTarget.getPendingShares();

  expect(share?.files).toEqual([
    { uri: 'file:///shares/a/1.mp4', posterUri: 'file:///shares/a/2.jpg' },
  ]);
});

test('returns the oldest share first', async () => {
  storeShares({ newer: { receivedAt: 2 }, older: { receivedAt: 1 } });

  const shares = await shareTarget.getPendingShares();

  expect(shares.map(share => share.id)).toEqual(['older', 'newer']);
});

test('notifies a subscriber when the app returns to the foreground', () => {
  const listener = jest.fn();
  shareTarget.subscribe(listener);
  const [, appStateListener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  appStateListener('background');
  appStateListener('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('clearing the context deletes the published chat list', async () => {
  storeShares({});

  await shareTarget.clearContext();

  expect(NativeShareTarget.setExtensionFile).toHaveBeenCalledWith('context.json', null);
});

test('clearing the context deletes only the shares that have destinations', async () => {
  storeShares({
    addressed: { destinations: [{ roomId: 'room', clientMessageId: 'message' }] },
    unaddressed: {},
  });

  await shareTarget.clearContext();

  expect(jest.mocked(NativeShareTarget.deleteShare).mock.calls).toEqual([['addressed']]);
});
