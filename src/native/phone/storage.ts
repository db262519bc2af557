import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

export const appStorage: KeyValueStorage = createAsyncStorage('app');

/** A separate database, which the app cannot list or clear when a user signs out. */
export const installationStorage: KeyValueStorage = createAsyncStorage('installation');
