import { advanceTime } from '../../dev/testing/async';
import { createRoom } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import { createAlbum, createNote } from '../../dev/testing/workFixtures';
import type { Note } from '../api/types';
import { exportCache, MAX_DETAILS_LENGTH } from './storedCache';

const album = createAlbum();
const note = createNote();

jest.useFakeTimers();

/** Starts an app that has opened `notes` and an album, and stored them. */
async function startAppWithDetails(notes: Note[] = [note]) {
  const app = await startTestApp({
    rooms: [createRoom()],
    routes: {
      'GET /rooms/r1/notes': () => ({ notes, seq: 0, users: [] }),
      'GET /notes/{noteId}': ({ params }) => notes.find(({ id }) => id === params.noteId),
      'GET /rooms/r1/albums': () => ({ albums: [album], seq: 0, users: [] }),
      'GET /albums/a1': () => ({ album, photos: [{ id: 'p1' }], users: [] }),
    },
  });
  const { sync } = app.services.session.getEngine();
  await Promise.all([
    sync.loadCollection('r1', 'notes'),
    sync.loadCollection('r1', 'albums'),
    sync.fetchDetail('r1', 'album', album.id),
    ...notes.map(({ id }) => sync.fetchDetail('r1', 'note', id)),
  ]);
  await advanceTime(1000);
  return app;
}

test('opened notes and albums outlast an offline restart, with their lists', async () => {
  const app = await startAppWithDetails();
  app.nativeModules.network.setOnline(false);

  await app.restart();

  const { cache } = app.services;
  expect(cache.getCollection('r1', 'notes')?.notes).toHaveLength(1);
  expect(cache.getDetail('r1', 'note', note.id)).toEqual(note);
  expect(cache.getCollection('r1', 'albums')?.albums).toEqual([album]);
  expect(cache.getDetail('r1', 'album', album.id)?.photos).toEqual([{ id: 'p1' }]);
});

test('a note past the size limit is not stored, and a smaller value after it is', async () => {
  const body = 'ก'.repeat(MAX_DETAILS_LENGTH / 2);
  const app = await startAppWithDetails(['n1', 'n2'].map(id => createNote({ id, body })));

  const storedIds = exportCache(app.services.cache)?.details.map(({ value }) => value.id);

  expect(storedIds).toEqual(['n1', album.id]);
});

test('a deleted note leaves the cache without being opened', async () => {
  const { backend, services } = await startAppWithDetails();

  backend.emit(backend.data.addRoomChange('r1', { type: 'note:update', entityId: note.id }));

  expect(services.cache.getDetail('r1', 'note', note.id)).toBeUndefined();
});

test('the notes of a room that the user left leave the cache', async () => {
  const { backend, services } = await startAppWithDetails();

  backend.emit(backend.data.setMembership('r1'));

  expect(services.cache.getDetail('r1', 'note', note.id)).toBeUndefined();
});
