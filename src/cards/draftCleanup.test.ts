import { advanceTime } from '../../dev/testing/async';
import { startTestApp } from '../../dev/testing/startTestApp';
import { entryQueued, entryRemoved } from '../outbox/outboxSlice';
import { createApprovalEntry } from '../work/workEntries';
import { formDraftChanged } from './formDraftsSlice';

const card = createApprovalEntry('r1', { subject: 'Crane', description: '', approverIds: ['u2'] });

jest.useFakeTimers();

/** Deletes a refused card while the draft `key` holds one staged file. */
async function deleteCardWithDraft(key: string) {
  const { services, nativeModules } = await startTestApp();
  const { store } = services;
  const { uri, ...details } = nativeModules.files.createSource('site.jpg', 'image/jpeg', 'pixels');
  const path = 'staging/draft-1.jpg';
  await nativeModules.files.stage(uri, path);
  store.dispatch(entryQueued({ ...card, errorCode: 'member_required' }));
  store.dispatch(
    formDraftChanged({ key, files: [{ ...details, kind: 'image', path, sha256: '' }] })
  );

  store.dispatch(entryRemoved(card.id));
  await advanceTime();

  const stagedFiles = await nativeModules.files.list('staging');
  return { draftKeys: Object.keys(store.getState().formDrafts), fileCount: stagedFiles.length };
}

test('deleting a refused card removes the draft that corrects it, with its files', async () => {
  expect(await deleteCardWithDraft(card.id)).toEqual({ draftKeys: [], fileCount: 0 });
});

test("deleting a refused card keeps another form's draft", async () => {
  expect(await deleteCardWithDraft('approval/r1')).toEqual({
    draftKeys: ['approval/r1'],
    fileCount: 1,
  });
});
