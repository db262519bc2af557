import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePreferences } from '../account/usePreferences';
import type { ApiError } from '../api/errors';
import type { RecordFilter } from '../api/records';
import type { Schemas, WorkRecord } from '../api/types';
import { loadKeys, queryKeys } from '../cache/cache';
import { useOverview, type CachedQuery } from '../cache/useCachedQuery';
import { useQueryState, useRefetchWhenOutdated } from '../cache/useFetchedQuery';
import { useNextPage, type NextPage } from '../cache/useNextPage';
import type { ExportedFile } from '../native/externalApps';
import { useNativeModules } from '../native/NativeModulesContext';
import { useServices } from '../state/ServicesContext';
import { useEngineMutation, type Mutation } from '../state/useMutations';
import { convertFileError } from '../transfers/transferClient';
import { getTimeZone } from './timeZone';

export type { RecordFilter };

const EXPORT_PATH = 'cache/records-export.csv';
const BYTE_ORDER_MARK = '\uFEFF';

/** `roomSeq` is the position in the room's log that the page is known to include. */
type Page = Schemas['RecordPage'] & { roomSeq: number };

/**
 * Returns the room's work records, newest first, and fetches them again when the room changes.
 * They stay in memory for use offline, until a message of the room is deleted.
 */
export function useRecords(
  roomId: string,
  { type, state }: RecordFilter
): CachedQuery<WorkRecord[]> & NextPage {
  const { session, cache } = useServices();
  const query = useInfiniteQuery<Page, ApiError, InfiniteData<Page>, QueryKey, number | undefined>({
    queryKey: queryKeys.load([...loadKeys.records(roomId), type, state]),
    async queryFn({ pageParam: cursor }) {
      const roomSeq = cache.getRoom(roomId)?.seq ?? 0;
      const page = await session.getEngine().api.records.list(roomId, { type, state, cursor });
      cache.addProfiles(page.users);
      return { ...page, roomSeq };
    },
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    gcTime: Infinity,
    structuralSharing: true,
  });
  const nextPage = useNextPage(query);
  const { data, ...status } = useQueryState(query);
  const { data: roomSeq = 0 } = useOverview(overview => overview.rooms[roomId]?.seq ?? 0);
  useRefetchWhenOutdated(
    nextPage.isLoadingMore ? undefined : data?.pages[0]?.roomSeq,
    roomSeq,
    status.refetch
  );

  return {
    ...status,
    ...nextPage,
    data: useMemo(() => data?.pages.flatMap(page => page.records), [data]),
  };
}

/** Writes the matching records to a CSV file for the share sheet. `fileName` has no extension. */
export function useExportRecords(
  roomId: string
): Mutation<RecordFilter & { fileName: string }, ExportedFile> {
  const { files } = useNativeModules();
  const { language } = usePreferences();
  return useEngineMutation(async ({ api }, { fileName, type, state }) => {
    const text = await api.records.exportCsv(roomId, {
      type,
      state,
      language,
      timeZone: getTimeZone(),
    });
    // Excel needs the mark to read the file as UTF-8, and `Response.text()` can remove it.
    const csv = text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
    await files.writeText(EXPORT_PATH, csv).catch((cause: unknown) => {
      throw convertFileError(cause);
    });
    const name = `${fileName.replace(/[/\\:*?"<>|]/g, '-')}.csv`;
    return { path: EXPORT_PATH, name, mime: 'text/csv' };
  });
}
