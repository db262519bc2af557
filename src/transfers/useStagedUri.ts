import { skipToken, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../cache/cache';
import type { FilePath } from '../native/files';
import { useNativeModules } from '../native/NativeModulesContext';

/** Returns a displayable URI for a staged file. */
export function useStagedUri(path: FilePath | undefined): string | undefined {
  const { files } = useNativeModules();
  return useQuery({
    queryKey: queryKeys.load(['stagedFile', path]),
    queryFn: path ? () => files.getUri(path) : skipToken,
    gcTime: 0,
  }).data;
}
