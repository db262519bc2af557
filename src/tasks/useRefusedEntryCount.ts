import { useAppSelector } from '../state/hooks';

/** Counts the steps and ticks that the user believes saved, but that the server refused. */
export function useRefusedEntryCount(): number {
  return useAppSelector(
    ({ outbox }) =>
      outbox.filter(
        ({ kind, errorCode }) => errorCode && (kind === 'handoverStep' || kind === 'tick')
      ).length
  );
}
