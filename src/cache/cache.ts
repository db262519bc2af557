import {
  matchQuery,
  QueryClient,
  replaceEqualDeep,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';

import type { GameSession, Profile } from '../api/types';
import type { Overview } from './overview';
import { mergeProfiles, type ProfileDirectory } from './profiles';
import type { CollectionName, RoomCollections } from './roomCollections';
import type { DetailName, RoomDetails } from './roomDetails';

export const queryKeys = {
  overview: ['overview'],
  profiles: ['profiles'],
  room: (roomId: string) => ['room', roomId],
  collection: (roomId: string, name: CollectionName) => ['room', roomId, name],
  detail: (roomId: string, name: DetailName, id: string) => ['room', roomId, name, id],
  games: ['game'],
  game: (gameId: string) => ['game', gameId],
  /** The request that fills `dataKey` for the first time, or a value that follows no log. */
  load: (dataKey: QueryKey = []) => ['load', ...dataKey],
};

/** The data keys of the loads that the engine invalidates. */
export const loadKeys = {
  messageSearch: ['messageSearch'],
  allReadMarkers: ['readMarkers'],
  readMarkers: (roomId: string) => ['readMarkers', roomId],
  records: (roomId: string) => ['records', roomId],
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

  function getDetail<Name extends DetailName>(roomId: string, name: Name, id: string) {
    return queryClient.getQueryData<RoomDetails[Name]>(queryKeys.detail(roomId, name, id));
  }

  function addProfiles(profiles: Profile[]) {
    setValue(queryKeys.profiles, mergeProfiles(getProfiles(), profiles));
  }

  function getGame(gameId: string) {
    return queryClient.getQueryData<GameSession>(queryKeys.game(gameId));
  }

  function listGames() {
    return queryClient
      .getQueriesData<GameSession>({ queryKey: queryKeys.games })
      .flatMap(([, session]) => session ?? []);
  }

  /** Unlike removal, a reset also tells the screens that show the value. */
  function resetValues(queryKey: QueryKey) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      query.reset();
    }
  }

  return {
    getProfiles,
    addProfiles,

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
    /** Removes the collection `name`, or without it every collection and detail of the room. */
    removeCollections(roomId: string, name?: CollectionName) {
      resetValues(name ? queryKeys.collection(roomId, name) : queryKeys.room(roomId));
    },

    getDetail,
    /** Ignores a value whose `version` is lower than the cached one's. */
    setDetail<Name extends DetailName>(name: Name, value: RoomDetails[Name]) {
      const { roomId, id, version } = value;
      const cachedValue = getDetail(roomId, name, id);
      if (version >= (cachedValue?.version ?? 0)) {
        setValue(queryKeys.detail(roomId, name, id), replaceEqualDeep(cachedValue, value));
      }
    },
    removeDetail: (roomId: string, name: DetailName, id: string) =>
      resetValues(queryKeys.detail(roomId, name, id)),

    getGame,
    listGames,
    /** Ignores a session whose `version` is lower than the cached one's. */
    setGame(session: GameSession) {
      const cachedSession = getGame(session.game.id);
      addProfiles(session.users);
      if (session.version >= (cachedSession?.version ?? 0)) {
        setValue(
          queryKeys.game(session.game.id),
          replaceEqualDeep(cachedSession, { ...session, users: [] })
        );
      }
    },
    removeGame: (gameId: string) => resetValues(queryKeys.game(gameId)),

    /** Marks the loads under `dataKey` as stale, and repeats those that `refetchType` selects. */
    invalidateLoads(dataKey: QueryKey, refetchType: 'active' | 'none' = 'active') {
      void queryClient.invalidateQueries({ queryKey: queryKeys.load(dataKey), refetchType });
    },

    /** Removes the values under `dataKey` that no mounted screen uses. */
    removeInactiveLoads(dataKey: QueryKey) {
      queryClient.removeQueries({ queryKey: queryKeys.load(dataKey), type: 'inactive' });
    },

    /** Repeats each request under `queryKeys.load` that a mounted screen still uses. */
    refetchActiveLoads() {
      void queryClient.refetchQueries(
        { queryKey: queryKeys.load(), type: 'active' },
        { cancelRefetch: false }
      );
    },
    /** Calls `listener` after each write. Returns the function that unsubscribes it. */
    subscribe(listener: () => void) {
      return queryClient.getQueryCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          !matchQuery({ queryKey: queryKeys.load() }, event.query as Query)
        ) {
          listener();
        }
      });
    },
    /** Empties the cache under mounted screens, which then show their loading state. */
    reset: () => resetValues([]),
    clear: () => queryClient.clear(),
  };
}
