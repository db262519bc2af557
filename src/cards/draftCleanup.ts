import type { Files } from '../native/files';
import type { AppStore } from '../services/store';
import { watchState } from '../state/watchState';
import { formDraftCleared } from './formDraftsSlice';

/**
 * Removes the draft that corrects a refused card, with its files, when the card leaves the outbox.
 * That draft's key is the entry's ID. Returns the function that stops it.
 */
export function startDraftCleanup(store: AppStore, files: Files): () => void {
  let previousIds: string[] = [];

  function removeDraft(key: string) {
    const draft = store.getState().formDrafts[key];
    if (!draft) return;
    store.dispatch(formDraftCleared(key));
    for (const { path } of draft.files ?? []) {
      files.remove(path).catch((error: unknown) => console.warn(`${path} was not removed`, error));
    }
  }

  return watchState(
    store,
    state => state.outbox,
    entries => {
      const currentIds = new Set(entries.map(({ id }) => id));
      const removedIds = previousIds.filter(id => !currentIds.has(id));
      previousIds = [...currentIds];
      removedIds.forEach(removeDraft);
    }
  );
}
