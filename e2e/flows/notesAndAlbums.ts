import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { components } from '../../src/api/schema';
import {
  getResponseData,
  type ApiSession,
  type AppPage,
  type DevServer,
  type TestFile,
} from '../support';
import { uploadFile } from './media';
import { getTextbox, pressButton } from './signUp';

type Note = components['schemas']['Note'];

export function postNote(author: ApiSession, roomId: string, title: string, body: string) {
  return getResponseData(
    author.client.POST('/rooms/{roomId}/notes', {
      params: { path: { roomId } },
      body: { title, body },
    })
  );
}

export function putNoteBody(
  editor: ApiSession,
  { id: noteId, title, version }: Note,
  body: string
) {
  return getResponseData(
    editor.client.PUT('/notes/{noteId}', {
      params: { path: { noteId } },
      body: { title, body, version },
    })
  );
}

export function deleteNote(editor: ApiSession, noteId: string) {
  return getResponseData(editor.client.DELETE('/notes/{noteId}', { params: { path: { noteId } } }));
}

interface AlbumContent {
  roomId: string;
  name: string;
  files?: TestFile[];
  captions?: string[];
}

export async function postAlbum(
  server: DevServer,
  author: ApiSession,
  { roomId, name, files = [], captions = [] }: AlbumContent
) {
  const album = await getResponseData(
    author.client.POST('/rooms/{roomId}/albums', { params: { path: { roomId } }, body: { name } })
  );
  for (const [index, file] of files.entries()) {
    const { id: attachmentId } = await uploadFile(server, author, file);
    await getResponseData(
      author.client.POST('/albums/{albumId}/photos', {
        params: { path: { albumId: album.id } },
        body: { photos: [{ attachmentId, caption: captions[index] }] },
      })
    );
  }
  return album;
}

/** Goes from a room, through Room Info, to its notes. */
export async function openNotes(page: Page, t: TFunction) {
  await pressButton(page, t('chat.room.info'));
  await pressButton(page, t('notes.library.title'));
}

export function selectAlbums(page: Page, t: TFunction) {
  return page.getByRole('radio', { name: t('notes.library.sections.albums') }).click();
}

/** From an album, picks `files` and types `caption` for the first. */
export async function pickAlbumPhotos(
  page: AppPage,
  t: TFunction,
  files: TestFile[],
  caption = ''
) {
  await pressButton(page, t('albums.photos.add'));
  await page.device.pickFiles(files, () => pressButton(page, t('media.sources.chooseFromGallery')));
  await getTextbox(page, t('albums.caption.numberedLabel', { position: 1 })).fill(caption);
}

export async function addAlbumPhotos(page: AppPage, t: TFunction, files: TestFile[], caption = '') {
  await pickAlbumPhotos(page, t, files, caption);
  await pressButton(page, t('albums.photos.submit'));
}

/** Goes from a room to the album `name`. */
export async function openAlbum(page: Page, t: TFunction, name: string) {
  await openNotes(page, t);
  await selectAlbums(page, t);
  await getEntry(page, name).click();
}

export function getUnsentPhotos(page: Page, t: TFunction) {
  return page.getByRole('img', { name: t('albums.unsent.label') });
}

export function deleteAlbum(editor: ApiSession, albumId: string) {
  return getResponseData(
    editor.client.DELETE('/albums/{albumId}', { params: { path: { albumId } } })
  );
}

/** Returns the list entry of a note or an album. */
export function getEntry(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, ` });
}

export function searchRoom(page: Page, t: TFunction, query: string) {
  return page.getByRole('searchbox', { name: t('notes.search.label') }).fill(query);
}

export function getSearchMatches(page: Page) {
  return page.getByTestId('search-match').filter({ visible: true });
}
