import { act } from '@testing-library/react-native';

import { createDeferred } from '../../dev/testing/async';
import { createApiError, createAttachment, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import type { StubRequest } from '../../dev/testing/stubRouter';
import { createAlbum } from '../../dev/testing/workFixtures';
import type { AlbumPhoto, Schemas } from '../api/types';
import { useAddAlbumPhotos, useAlbum } from './useAlbums';
import { useRefusedEntries } from './useRefusedEntries';

const ADD_ROUTE = 'POST /albums/a1/photos';

jest.useFakeTimers();

async function renderAlbum() {
  const photos: AlbumPhoto[] = [];
  const getAlbum = () => createAlbum({ version: photos.length + 1 });

  function storePhotos({ body }: StubRequest) {
    const request = body as Schemas['AddAlbumPhotosRequest'];
    for (const { attachmentId: id, caption } of request.photos) {
      const { clientRequestId } = request;
      const attachment = createAttachment({ id });
      photos.push({ id, authorId: 'me', createdAt: '', clientRequestId, attachment, caption });
    }
  }

  const app = await renderHookWithApp(
    () => ({
      ...useAlbum('r1', 'a1'),
      addition: useAddAlbumPhotos(createAlbum()),
      refusedEntries: useRefusedEntries(),
    }),
    {
      rooms: [createRoom()],
      routes: {
        'GET /rooms/r1/albums': () => ({ albums: [getAlbum()], seq: 0, users: [] }),
        'GET /albums/a1': () => ({ album: getAlbum(), photos, users: [] }),
        'POST /attachments': ({ body }) => ({ id: body.name }),
        [ADD_ROUTE]: storePhotos,
      },
    }
  );
  await flushUpdates();

  async function addPhotos(...captions: string[]) {
    const drafts = captions.map(caption => {
      const source = app.nativeModules.files.createSource(`${caption}.jpg`, 'image/jpeg', caption);
      return { caption, file: { ...source, kind: 'image' as const } };
    });
    await act(() => app.result.current.addition.mutateAsync(drafts));
    await flushUpdates();
  }

  return { ...app, addPhotos, getAlbum, storePhotos };
}

test('each uploaded photo is added in order with its own caption', async () => {
  const { result, addPhotos } = await renderAlbum();

  await addPhotos('slab', 'beam');

  expect(result.current.data?.photos).toMatchObject([
    { attachment: { id: 'slab.jpg' }, caption: 'slab' },
    { attachment: { id: 'beam.jpg' }, caption: 'beam' },
  ]);
});

test('a photo added offline is shown as queued', async () => {
  const { result, addPhotos, setOnline } = await renderAlbum();
  await setOnline(false);

  await addPhotos('slab');

  expect(result.current.queuedPhotos).toMatchObject([{ caption: 'slab' }]);
});

test('a photo added offline is sent when the network returns', async () => {
  const { result, addPhotos, setOnline } = await renderAlbum();
  await setOnline(false);
  await addPhotos('slab');

  await setOnline(true);
  await flushUpdates();

  expect(result.current).toMatchObject({
    data: { photos: [{ caption: 'slab' }] },
    queuedPhotos: [],
  });
});

test('a photo that arrives before its response is shown once', async () => {
  const { backend, result, addPhotos, getAlbum, storePhotos } = await renderAlbum();
  backend.setRoute(ADD_ROUTE, request => {
    storePhotos(request);
    return createDeferred().promise;
  });
  await addPhotos('slab');

  backend.emit(
    backend.data.addRoomChange('r1', { type: 'album:update', entityId: 'a1', album: getAlbum() })
  );
  await flushUpdates();
  await flushUpdates();

  expect(result.current).toMatchObject({
    data: { photos: [{ caption: 'slab' }] },
    queuedPhotos: [],
  });
});

test('a refused photo is kept with its reason and listed in Tasks', async () => {
  const { backend, result, addPhotos } = await renderAlbum();
  backend.setRoute(ADD_ROUTE, () => Promise.reject(createApiError('album_full')));

  await addPhotos('slab');

  const expectedEntries = [{ albumName: 'Rebar', caption: 'slab', errorCode: 'album_full' }];
  expect(result.current).toMatchObject({
    queuedPhotos: expectedEntries,
    refusedEntries: expectedEntries,
  });
});
