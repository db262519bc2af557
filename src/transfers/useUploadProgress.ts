import { useAppSelector } from '../state/hooks';

/** Returns the uploaded fraction of an outbox entry's files, or undefined before the first byte. */
export function useUploadProgress(entryId: string): number | undefined {
  return useAppSelector(({ outbox, transfers: { progress } }) => {
    const files = outbox.find(({ id }) => id === entryId)?.files ?? [];
    const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);
    const sentBytes = files.reduce(
      (sum, { bytes, path }) => sum + bytes * (progress[path] ?? 0),
      0
    );
    return sentBytes > 0 ? sentBytes / totalBytes : undefined;
  });
}
