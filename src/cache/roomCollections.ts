import type { Api } from '../api/api';
import type { Profile, RoomChange } from '../api/types';
import { applyMemberChange, type MemberList } from './memberList';
import { applyMessageChange, trimHistory, type MessageHistory } from './messageHistory';

/** The parts of a room that load on demand. Each has its own `seq` in the room's log. */
export interface RoomCollections {
  messages: MessageHistory;
  members: MemberList;
}

export type CollectionName = keyof RoomCollections;

interface CollectionDefinition<Value> {
  fetchSnapshot(api: Api, roomId: string): Promise<{ value: Value; users: Profile[] }>;
  applyChange(value: Value, change: RoomChange): Value;
  /** Returns the part that is stored for offline reading. The default is the whole value. */
  trim?(value: Value): Value;
}

function splitProfiles<Snapshot extends { users: Profile[] }>({ users, ...value }: Snapshot) {
  return { value, users };
}

/** A collection listed here is loaded, kept current, stored and removed with its room. */
export const ROOM_COLLECTIONS: {
  [Name in CollectionName]: CollectionDefinition<RoomCollections[Name]>;
} = {
  messages: {
    fetchSnapshot: (api, roomId) => api.messages.list(roomId).then(splitProfiles),
    applyChange: applyMessageChange,
    trim: trimHistory,
  },
  members: {
    fetchSnapshot: (api, roomId) => api.members.list(roomId).then(splitProfiles),
    applyChange: applyMemberChange,
  },
};

export const COLLECTION_NAMES = Object.keys(ROOM_COLLECTIONS) as CollectionName[];
