import type { UnknownAction } from '@reduxjs/toolkit';

import type { Cache } from '../cache/cache';
import { exportCache, importCache } from '../cache/storedCache';
import { formDraftsRestored } from '../cards/formDraftsSlice';
import type { KeyValueStorage } from '../native/storage';
import { outboxRestored } from '../outbox/outboxSlice';
import { pushHistoryRestored } from '../push/pushSlice';
import { storageAccessed } from '../state/deviceSlice';
import { draftsRestored } from '../state/draftsSlice';
import { preferencesChanged } from '../state/preferencesSlice';
import { ownerSet } from '../state/sessionSlice';
import type { AppStore, RootState } from './store';
import { createStoredValue, type StoredValueDefinition } from './storedValue';

interface StateDefinition<Value> extends Pick<
  StoredValueDefinition<Value>,
  'key' | 'formatVersion' | 'writeDelayMs' | 'retriesFailedRead'
> {
  select(state: RootState): Value | undefined;
  createRestoreAction(value: Value): UnknownAction;
}

export type Persistence = ReturnType<typeof createPersistence>;

/** Mirrors the store and the cache to `storage`, each part under its own key. */
export function createPersistence(storage: KeyValueStorage, store: AppStore, cache: Cache) {
  const unsubscribers: (() => void)[] = [];

  function defineValue<Value>(definition: StoredValueDefinition<Value>) {
    return createStoredValue(storage, definition, result =>
      store.dispatch(storageAccessed(result))
    );
  }

  function defineState<Value>({
    select,
    createRestoreAction,
    ...definition
  }: StateDefinition<Value>) {
    const getValue = () => select(store.getState());
    const restoreValue = (value: Value) => void store.dispatch(createRestoreAction(value));
    const storedValue = defineValue({ ...definition, getValue, restoreValue });

    function subscribe() {
      let previousValue = getValue();
      return store.subscribe(() => {
        if (getValue() !== previousValue) {
          previousValue = getValue();
          storedValue.scheduleWrite();
        }
      });
    }

    return { ...storedValue, subscribe };
  }

  const preferences = defineState({
    key: 'preferences',
    formatVersion: 1,
    writeDelayMs: 0,
    select: state => state.preferences,
    createRestoreAction: preferencesChanged,
  });
  const user = defineState({
    key: 'user',
    formatVersion: 1,
    writeDelayMs: 0,
    retriesFailedRead: true,
    select: state => state.session.user ?? undefined,
    createRestoreAction: ownerSet,
  });
  const drafts = defineState({
    key: 'drafts',
    formatVersion: 2,
    writeDelayMs: 300,
    select: state => state.drafts,
    createRestoreAction: draftsRestored,
  });
  const formDrafts = defineState({
    key: 'formDrafts',
    formatVersion: 1,
    writeDelayMs: 300,
    select: state => state.formDrafts,
    createRestoreAction: formDraftsRestored,
  });
  // Unsent messages exist nowhere else: a new `formatVersion` needs a migration from the old one.
  const outbox = defineState({
    key: 'outbox',
    formatVersion: 1,
    writeDelayMs: 0,
    retriesFailedRead: true,
    select: state => state.outbox,
    createRestoreAction: outboxRestored,
  });
  const pushHistory = defineState({
    key: 'pushHistory',
    formatVersion: 1,
    writeDelayMs: 0,
    select: state => state.push.history,
    createRestoreAction: pushHistoryRestored,
  });
  const storedCache = defineValue({
    key: 'cache',
    formatVersion: 3,
    writeDelayMs: 1000,
    getValue: () => exportCache(cache),
    restoreValue: value => importCache(cache, value),
  });
  const storedStates = [preferences, user, drafts, formDrafts, outbox, pushHistory];
  const storedValues = [...storedStates, storedCache];

  async function flush() {
    await Promise.all(storedValues.map(value => value.flush()));
  }

  return {
    /** Restores every part, and from then on stores each change. */
    async start() {
      await Promise.all(storedValues.map(value => value.restore()));
      unsubscribers.push(
        ...storedStates.map(state => state.subscribe()),
        cache.subscribe(storedCache.scheduleWrite)
      );
    },
    flush,
    flushOutbox: outbox.flush,
    /** Writes every part of the account's data, changed or not. */
    rewriteAccountData() {
      [user, drafts, formDrafts, outbox, pushHistory, storedCache].forEach(value =>
        value.scheduleOverwrite()
      );
      return flush();
    },
    stop() {
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
      storedValues.forEach(value => value.stop());
    },
  };
}
