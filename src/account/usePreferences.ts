import type { Language } from '../api/types';
import { queueLanguage } from '../outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { preferencesChanged, type Preferences } from '../state/preferencesSlice';

/** Returns this device's language and theme, which outlast a sign-out. */
export function usePreferences() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const hasSession = useAppSelector(state => state.session.isActive);

  return {
    ...preferences,
    setLanguage(language: Language) {
      dispatch(preferencesChanged({ language }));
      if (hasSession) {
        // The server writes mail and SMS in the account's language.
        dispatch(queueLanguage(language));
      }
    },
    setTheme(theme: Preferences['theme']) {
      dispatch(preferencesChanged({ theme }));
    },
  };
}
