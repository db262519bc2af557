import { getDefaultPreferences, type Preferences } from '../src/state/preferencesSlice';

const STORAGE_KEY = 'lastPreferences';

/** Copies `preferences` for the tabs that do not run the data layer. */
export function storeLastPreferences(preferences: Preferences): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

export function readLastPreferences(): Preferences {
  const storedValue = localStorage.getItem(STORAGE_KEY);
  return storedValue ? JSON.parse(storedValue) : getDefaultPreferences(navigator.language);
}
