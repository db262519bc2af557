import { shallowEqual } from 'react-redux';

import { isTransientError } from '../api/errors';
import type { Album } from '../api/types';
import type { AlbumContent } from '../cache/roomDetails';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import { useRoomDetail } from '../cache/useRoomDetail';
import type { PickedFile } from '../native/mediaPicker';
import type { QueuedAlbumPhoto } from '../outbox/entries';
import { useAppSelector } from '../state/hooks';
import { useIdempotentMutation } from '../state/useIdempotentMutation';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';
import { createAlbumPhotoEntry } from './workEntries';

interface AlbumView extends CachedQuery<AlbumContent> {
  /** From the room's list while the photos are not loaded. */
  album: Album | undefined;
  /** The user's unsent and refused photos, oldest first. */
  queuedPhotos: QueuedAlbumPhoto[];
}

/** Returns the room's albums without their photos, the most recently changed first. */
export function useAlbums(roomId: string): CachedQuery<Album[]> {
  return useRoomCollection(roomId, 'albums', list => list.albums);
}

export function useQueuedPhotos(albumId: string): QueuedAlbumPhoto[] {
  return useAppSelector(
    ({ outbox }) =>
      outbox
        .filter(entry => entry.kind === 'albumPhoto')
        .filter(entry => entry.albumId === albumId),
    shallowEqual
  );
}

export function useAlbum(roomId: string, albumId: string): AlbumView {
  const { data: albums } = useAlbums(roomId);
  const query = useRoomDetail(roomId, 'album', albumId, albums);
  // The album can show a photo before the response to its request arrives.
  const queuedPhotos = useQueuedPhotos(albumId).filter(
    ({ id }) => !query.data?.photos.some(photo => photo.clientRequestId === id)
  );
  const listedAlbum =
    query.error && !isTransientError(query.error)
      ? undefined
      : albums?.find(({ id }) => id === albumId);
  return { ...query, album: query.data ?? listedAlbum, queuedPhotos };
}

export function useCreateAlbum(roomId: string): Mutation<string, Album> {
  return useIdempotentMutation(async ({ api, sync }, name, clientRequestId) => {
    const album = await api.albums.create(roomId, { clientRequestId, name });
    await sync.pullAfterWrite(roomId);
    return album;
  });
}

export function useRenameAlbum(roomId: string): Mutation<{ albumId: string; name: string }, void> {
  return useWriteMutation((api, { albumId, name }) => api.albums.rename(albumId, { name }), roomId);
}

export function useDeleteAlbum(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, albumId) => api.albums.delete(albumId), roomId);
}

/** Queues each photo as its own entry, also offline. It resolves once the files are staged. */
export function useAddAlbumPhotos(
  album: Album
): Mutation<{ file: PickedFile; caption: string }[], void> {
  return useEngineMutation(({ transfers }, photos) =>
    transfers.queueEntryPerFile(
      photos.map(({ file }) => file),
      (file, index) => createAlbumPhotoEntry(album, file, photos[index]?.caption ?? '')
    )
  );
}

/** Adds photos from a chat to an album of `roomId`, without an upload. */
export function useSaveToAlbum(
  roomId: string
): Mutation<{ albumId: string; attachmentIds: string[] }, void> {
  return useIdempotentMutation(
    async ({ api, sync }, { albumId, attachmentIds }, clientRequestId) => {
      const photos = attachmentIds.map(attachmentId => ({ attachmentId }));
      await api.albums.addPhotos(albumId, { clientRequestId, photos });
      await sync.pullAfterWrite(roomId);
    }
  );
}

export function useSetPhotoCaption(
  roomId: string
): Mutation<{ photoId: string; caption: string }, void> {
  return useWriteMutation(
    (api, { photoId, caption }) => api.albums.setCaption(photoId, { caption }),
    roomId
  );
}

export function useDeleteAlbumPhoto(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, photoId) => api.albums.deletePhoto(photoId), roomId);
}
