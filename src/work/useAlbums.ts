import type { Album, AlbumPhoto } from '../api/types';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import {
  getListedVersion,
  useFetchedQuery,
  useRefetchWhenOutdated,
} from '../cache/useFetchedQuery';
import type { PickedFile } from '../native/mediaPicker';
import { useServices } from '../state/ServicesContext';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';

interface AddPhotosInput {
  albumId: string;
  photos: { file: PickedFile; caption?: string }[];
}

/** Returns the room's albums without their photos, the most recently changed first. */
export function useAlbums(roomId: string): CachedQuery<Album[]> {
  return useRoomCollection(roomId, 'albums', list => list.albums);
}

export function useAlbum(
  roomId: string,
  albumId: string
): CachedQuery<{ album: Album; photos: AlbumPhoto[] }> {
  const { cache } = useServices();
  const query = useFetchedQuery(
    ['album', albumId],
    async ({ api }) => {
      const { users, ...detail } = await api.albums.get(albumId);
      cache.addProfiles(users);
      return detail;
    },
    { gcTime: Infinity, staleTime: Infinity, structuralSharing: true }
  );
  const listedVersion = getListedVersion(useAlbums(roomId).data, albumId);
  useRefetchWhenOutdated(query.data?.album.version, listedVersion, query.refetch);
  return query;
}

export function useCreateAlbum(roomId: string): Mutation<string, Album> {
  return useEngineMutation(async ({ api, sync }, name) => {
    const album = await api.albums.create(roomId, { name });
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

/** A repeated call uploads only the photos that the server does not have. */
export function useAddAlbumPhotos(roomId: string): Mutation<AddPhotosInput, void> {
  return useEngineMutation(async ({ api, sync, transfers }, { albumId, photos }) => {
    const files = photos.map(({ file }) => file);
    await transfers.uploadAndSend(files, attachmentIds =>
      api.albums.addPhotos(albumId, {
        photos: attachmentIds.map((attachmentId, index) => ({
          attachmentId,
          caption: photos[index]?.caption,
        })),
      })
    );
    await sync.pullAfterWrite(roomId);
  });
}

/** Adds photos from a chat to an album of `roomId`, without an upload. */
export function useSaveToAlbum(
  roomId: string
): Mutation<{ albumId: string; attachmentIds: string[] }, void> {
  return useWriteMutation(
    (api, { albumId, attachmentIds }) =>
      api.albums.addPhotos(albumId, {
        photos: attachmentIds.map(attachmentId => ({ attachmentId })),
      }),
    roomId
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
