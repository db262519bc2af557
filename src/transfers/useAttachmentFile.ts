import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { ApiError } from '../api/errors';
import { queryKeys } from '../cache/cache';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import type { CachedFile } from './diskCache';
import { getMediaKey, type AttachmentSource } from './mediaCache';

export interface AttachmentFile extends Partial<CachedFile> {
  /** From 0 to 1 while downloading. */
  progress: number | undefined;
  isDownloading: boolean;
  error: ApiError | null;
  /** Starts, joins or retries the download. */
  download(): Promise<CachedFile>;
}

/**
 * Returns the local copy of an attachment, and downloads it if `enabled`. Callers of one source
 * share a query, hence a download, and the sync engine repeats a failed one on reconnect.
 */
export function useAttachmentFile(
  source: AttachmentSource | undefined,
  { enabled = true }: { enabled?: boolean } = {}
): AttachmentFile {
  const { session, queryClient } = useServices();
  const key = source ? getMediaKey(source) : '';
  const queryKey = queryKeys.load(['attachment', key]);
  const getMediaCache = () => session.getEngine().transfers.mediaCache;
  const isShown = () =>
    Boolean(queryClient.getQueryCache().find({ queryKey })?.getObserversCount());
  const loadOptions = queryOptions<CachedFile, ApiError>({
    queryKey,
    queryFn: source ? async () => getMediaCache().loadFile(source, isShown) : skipToken,
  });

  const { data: loadedFile, error } = useQuery({ ...loadOptions, enabled });
  const { data: cachedFile } = useQuery({
    queryKey: queryKeys.load(['cachedAttachment', key]),
    queryFn: source ? async () => (await getMediaCache().findFile(source)) ?? null : skipToken,
    enabled: !enabled,
  });
  const progress = useAppSelector(state => state.transfers.progress[key]);
  const isDownloading = progress !== undefined;
  // A query keeps its earlier result while an evicted file is downloaded again.
  const file = isDownloading || error ? undefined : (loadedFile ?? cachedFile);

  return {
    ...file,
    progress,
    isDownloading,
    error: isDownloading ? null : error,
    download: () => queryClient.fetchQuery(loadOptions),
  };
}
