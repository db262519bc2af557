import { act } from '@testing-library/react-native';

import { createRoom } from '../../dev/testing/fixtures';
import { renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useAddAlbumPhotos } from './useAlbums';

jest.useFakeTimers();

test('each uploaded photo is added with its own caption', async () => {
  const route = 'POST /albums/a1/photos';
  const { backend, nativeModules, result } = await renderHookWithApp(
    () => useAddAlbumPhotos('r1'),
    {
      rooms: [createRoom()],
      routes: { [route]: () => undefined, 'POST /attachments': ({ body }) => ({ id: body.name }) },
    }
  );
  const photos = ['slab', 'beam'].map(caption => ({
    caption,
    file: {
      ...nativeModules.files.createSource(`${caption}.jpg`, 'image/jpeg', caption),
      kind: 'image' as const,
    },
  }));

  await act(() => result.current.mutateAsync({ albumId: 'a1', photos }));

  expect(backend.getRequests(route)[0]?.body.photos).toEqual([
    { attachmentId: 'slab.jpg', caption: 'slab' },
    { attachmentId: 'beam.jpg', caption: 'beam' },
  ]);
});
