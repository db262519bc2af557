import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createAlbumsApi({ http, send }: ApiClient) {
  return {
    list: (roomId: string) =>
      send(signal => http.GET('/rooms/{roomId}/albums', { params: { path: { roomId } }, signal })),
    create: (roomId: string, body: Schemas['CreateAlbumRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/albums', { params: { path: { roomId } }, body, signal })
      ),
    get: (albumId: string) =>
      send(signal => http.GET('/albums/{albumId}', { params: { path: { albumId } }, signal })),
    rename: (albumId: string, body: Schemas['AlbumRequest']) =>
      send(signal =>
        http.PATCH('/albums/{albumId}', { params: { path: { albumId } }, body, signal })
      ),
    delete: (albumId: string) =>
      send(signal => http.DELETE('/albums/{albumId}', { params: { path: { albumId } }, signal })),
    addPhotos: (albumId: string, body: Schemas['AddAlbumPhotosRequest']) =>
      send(signal =>
        http.POST('/albums/{albumId}/photos', { params: { path: { albumId } }, body, signal })
      ),
    setCaption: (photoId: string, body: Schemas['CaptionRequest']) =>
      send(signal =>
        http.PATCH('/album-photos/{photoId}', { params: { path: { photoId } }, body, signal })
      ),
    deletePhoto: (photoId: string) =>
      send(signal =>
        http.DELETE('/album-photos/{photoId}', { params: { path: { photoId } }, signal })
      ),
  };
}
