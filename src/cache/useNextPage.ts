import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ApiError } from '../api/errors';

export interface NextPage {
  hasMore: boolean;
  loadMore(): void;
  isLoadingMore: boolean;
  moreError: ApiError | null;
}

export function useNextPage(query: UseInfiniteQueryResult<unknown, ApiError>): NextPage {
  const { hasNextPage, fetchNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  return {
    hasMore: hasNextPage,
    loadMore: useCallback(() => {
      if (hasNextPage && !isFetchingNextPage) {
        void fetchNextPage();
      }
    }, [hasNextPage, isFetchingNextPage, fetchNextPage]),
    isLoadingMore: isFetchingNextPage,
    moreError: isFetchNextPageError ? query.error : null,
  };
}
