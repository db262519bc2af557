import { shallowEqual } from 'react-redux';

import type { AppStore, RootState } from '../services/store';

/**
 * Calls `listener` with the selected value now, and whenever it changes by shallow comparison.
 * Returns the function that unsubscribes it.
 */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void
): () => void {
  let currentValue = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (!shallowEqual(value, currentValue)) {
      currentValue = value;
      listener(value);
    }
  });
  listener(currentValue);
  return unsubscribe;
}
