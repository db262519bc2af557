import { useAppSelector } from './hooks';

/** Reports whether unsent messages, drafts or recent chats could be lost when the app closes. */
export function useHasStorageFailure(): boolean {
  return useAppSelector(state => state.device.failedStorageKeys.length > 0);
}
