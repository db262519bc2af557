import type { Api } from '../api/api';
import type { Album, AlbumPhoto, Note, Profile } from '../api/types';

export interface AlbumContent extends Album {
  /** Oldest first. */
  photos: AlbumPhoto[];
}

/**
 * The full form of an entity that a room's list only summarises. It follows no log: it is fetched
 * again when the list shows a higher `version`.
 */
export interface RoomDetails {
  note: Note;
  album: AlbumContent;
}

export type DetailName = keyof RoomDetails;

export const DETAIL_FETCHERS: {
  [Name in DetailName]: (
    api: Api,
    id: string
  ) => Promise<{ value: RoomDetails[Name]; users: Profile[] }>;
} = {
  note: async (api, id) => ({ value: await api.notes.get(id), users: [] }),
  async album(api, id) {
    const { album, photos, users } = await api.albums.get(id);
    return { value: { ...album, photos }, users };
  },
};
