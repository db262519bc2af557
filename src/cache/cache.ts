import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Profile } from '../api/types';
import type { Overview } from './overview';
import { mergeProfiles, type ProfileDirectory } from './profiles';
import type { CollectionName, RoomCollections } from './roomCollections';

export const queryKeys = {
  overview: ['overview'],
  profiles: ['profiles'],
  room: (roomId: string) => ['room', roomId],
  collection: (roomId: string, name: CollectionName) => ['room', roomId, name],
  /** The request that fills `dataKey` for the first time. */
  load: (dataKey: QueryKey = []) => ['load', ...dataKey],
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The change logs keep the data current, and the sync engine does the retrying.
        gcTime: Infinity,
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        // The apply functions preserve identity. Sharing by index would copy every message that a
        // prepended page shifts.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export type Cache = ReturnType<typeof createCache>;

/** Typed access to the server data in `queryClient`. */
export function createCache(queryClient: QueryClient) {
  function setValue(queryKey: QueryKey, value: unknown) {
    if (queryClient.getQueryData(queryKey) !== value) {
      queryClient.setQueryData(queryKey, value);
    }
  }

  function getProfiles() {
    return queryClient.getQueryData<ProfileDirectory>(queryKeys.profiles) ?? {};
  }

  function getOverview() {
    return queryClient.getQueryData<Overview>(queryKeys.overview);
  }

  function getCollection<Name extends CollectionName>(roomId: string, name: Name) {
    return queryClient.getQueryData(queryKeys.collection(roomId, name)) as
      RoomCollections[Name] | undefined;
  }

  function setCollection<Name extends CollectionName>(
    roomId: string,
    name: Name,
    value: RoomCollections[Name]
  ) {
    setValue(queryKeys.collection(roomId, name), value);
  }

  return {
    getProfiles,
    addProfiles(profiles: Profile[]) {
      setValue(queryKeys.profiles, mergeProfiles(getProfiles(), profiles));
    },

    getOverview,
    getRoom: (roomId: string) => getOverview()?.rooms[roomId],
    setOverview(overview: Overview) {
      setValue(queryKeys.overview, overview);
    },

    getCollection,
    setCollection,
    /** Does nothing while the collection is not loaded. */
    updateCollection<Name extends CollectionName>(
      roomId: string,
      name: Name,
      update: (value: RoomCollections[Name]) => RoomCollections[Name]
    ) {
      const value = getCollection(roomId, name);
      if (value) {
        setCollection(roomId, name, update(value));
      }
    },
    removeCollections(roomId: string) {
      // Unlike removal, a reset also tells the screens that show the room.
      for (const query of queryClient
        .getQueryCache()
        .findAll({ queryKey: queryKeys.room(roomId) })) {
        query.reset();
      }
    },

    /** Repeats the first load of everything that a mounted screen still lacks. */
    retryFailedLoads() {
      void queryClient.refetchQueries(
        { queryKey: queryKeys.load(), type: 'active' },
        { cancelRefetch: false }
      );
    },
    /** Calls `listener` after each write. Returns the function that unsubscribes it. */
    subscribe(listener: () => void) {
      return queryClient.getQueryCache().subscribe(event => {
        if (event.type === 'updated') {
          listener();
        }
      });
    },
    clear: () => queryClient.clear(),
  };
}
