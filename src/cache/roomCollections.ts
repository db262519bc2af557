import type { Api } from '../api/api';
import type { MediaCategory, Profile, RoomChange } from '../api/types';
import { applyMediaChange } from './mediaList';
import { applyMemberChange, type MemberList } from './memberList';
import { applyMessageChange, trimHistory, type MessageHistory } from './messageHistory';

/** `messages` is the newest range, and `window` an older one that the user jumped to. */
export const MESSAGE_LIST_NAMES = ['messages', 'window', 'visual', 'files', 'links'] as const;

export type MessageListName = (typeof MESSAGE_LIST_NAMES)[number];

/** The parts of a room that load on demand. Each has its own `seq` in the room's log. */
export interface RoomCollections extends Record<MessageListName, MessageHistory> {
  members: MemberList;
}

export type CollectionName = keyof RoomCollections;

interface CollectionDefinition<Value> {
  /** A collection without it is set by its own module, and is not stored. */
  fetchSnapshot?(api: Api, roomId: string): Promise<{ value: Value; users: Profile[] }>;
  applyChange(value: Value, change: RoomChange): Value;
  /** Returns the part that is stored for offline reading. The default is the whole value. */
  trim?(value: Value): Value;
}

export function splitProfiles<Snapshot extends { users: Profile[] }>({
  users,
  ...value
}: Snapshot) {
  return { value, users };
}

/** Fetches the page of the list `name` that precedes `before`, or its newest page. */
export function fetchMessagePage(api: Api, roomId: string, name: MessageListName, before?: number) {
  return name === 'messages' || name === 'window'
    ? api.messages.list(roomId, { before })
    : api.messages.listMedia(roomId, { category: name, before });
}

function defineMediaList(category: MediaCategory): CollectionDefinition<MessageHistory> {
  return {
    fetchSnapshot: (api, roomId) => fetchMessagePage(api, roomId, category).then(splitProfiles),
    applyChange: (list, change) => applyMediaChange(list, change, category),
    trim: trimHistory,
  };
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
  window: { applyChange: applyMessageChange },
  visual: defineMediaList('visual'),
  files: defineMediaList('files'),
  links: defineMediaList('links'),
  members: {
    fetchSnapshot: (api, roomId) => api.members.list(roomId).then(splitProfiles),
    applyChange: applyMemberChange,
  },
};

export const COLLECTION_NAMES = Object.keys(ROOM_COLLECTIONS) as CollectionName[];
