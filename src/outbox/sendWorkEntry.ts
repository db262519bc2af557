import { replaceEqualDeep } from '@tanstack/react-query';

import type { QueuedAlbumPhoto, QueuedHandoverStep, QueuedTick } from './entries';
import type { SendContext } from './sendContext';

export async function sendHandoverStep(
  entry: QueuedHandoverStep,
  { api, cache, sync, uploader, signal }: SendContext
) {
  const { id: clientStepId, roomId, messageId, action, tappedAt, note, assigneeId } = entry;
  await uploader.sendWithFiles(entry.files ?? [], signal, ({ attachmentIds }) =>
    api.handovers.addStep(messageId, {
      clientStepId,
      action,
      tappedAt,
      note,
      assigneeId,
      attachmentIds,
    })
  );
  await sync.pullUserChanges();
  if (cache.getRoom(roomId)) {
    await sync.getRoomSync(roomId).pull();
  }
}

export async function sendTick(
  entry: QueuedTick,
  { api, cache, sync, uploader, signal }: SendContext
) {
  const { id: clientTickId, roomId, itemId, runId, done, tappedAt, removesPhoto } = entry;
  const item = await uploader.sendWithFiles(entry.files ?? [], signal, ({ attachmentIds }) => {
    const photoId = removesPhoto ? '' : attachmentIds?.[0];
    return api.checklist.tickItem(itemId, { clientTickId, runId, done, tappedAt, photoId });
  });
  const cachedItem = cache
    .getCollection(roomId, 'checklist')
    ?.items.find(({ id }) => id === itemId);
  if (cachedItem && replaceEqualDeep(cachedItem, item) !== cachedItem) {
    await sync.getRoomSync(roomId).pull();
  }
}

export async function sendAlbumPhoto(
  { id: clientRequestId, roomId, albumId, caption, files }: QueuedAlbumPhoto,
  { api, cache, sync, uploader, signal }: SendContext
) {
  await uploader.sendWithFiles(files, signal, ({ attachmentIds = [] }) => {
    const photos = attachmentIds.map(attachmentId => ({ attachmentId, caption }));
    return api.albums.addPhotos(albumId, { clientRequestId, photos });
  });
  const cachedPhotos = cache.getDetail(roomId, 'album', albumId)?.photos;
  if (!cachedPhotos?.some(photo => photo.clientRequestId === clientRequestId)) {
    await sync.fetchDetail(roomId, 'album', albumId);
  }
}
