import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../api/types';

export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

/** `systemLanguage` is a BCP 47 tag. */
export function getDefaultPreferences(systemLanguage: string): Preferences {
  return { language: /^th\b/i.test(systemLanguage) ? 'th' : 'en', theme: 'system' };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: getDefaultPreferences('en'),
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
