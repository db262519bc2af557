import { act } from '@testing-library/react-native';

import { createDeferred } from '../../dev/testing/async';
import { createApiError, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useQueuedMessages } from '../outbox/useOutbox';
import { useSendFiles } from './useSendFiles';
import { useUploadProgress } from './useUploadProgress';

jest.useFakeTimers();

function useUpload() {
  const entries = useQueuedMessages('r1');
  return {
    entries,
    progress: useUploadProgress(entries[0]?.id ?? ''),
    sendFiles: useSendFiles().mutate,
  };
}

test('progress advances without changing the queued messages that the list renders', async () => {
  const { result, nativeModules, setOnline } = await renderHookWithApp(useUpload, {
    rooms: [createRoom()],
    isOnline: false,
    routes: {
      'POST /attachments': ({ body }) =>
        body.file
          ? createDeferred().promise
          : Promise.reject(createApiError('attachment_not_found')),
    },
  });
  const source = nativeModules.files.createSource('plan.pdf', 'application/pdf', 'pages');
  act(() =>
    result.current.sendFiles({ roomIds: ['r1'], files: [{ ...source, kind: 'file' }], text: '' })
  );
  await flushUpdates();
  const expectedEntries = result.current.entries;

  await setOnline(true);
  await flushUpdates();

  expect(result.current.progress).toBe(0.5);
  expect(result.current.entries).toBe(expectedEntries);
});
