import type {
  ChecklistItem,
  Member,
  Message,
  Profile,
  Room,
  RoomChange,
  Task,
  User,
  UserChange,
} from '../../src/api/types';
import { applyRoomChange } from '../../src/cache/overview';
import { createApiError, createMessage, CURRENT_USER } from './fixtures';

export interface StubSeed {
  /** Null starts the app signed out. */
  user?: User | null;
  rooms?: Room[];
  contacts?: Profile[];
  profiles?: Profile[];
  /** By room id, oldest first. */
  messages?: Record<string, Message[]>;
  members?: Record<string, Member[]>;
  checklists?: Record<string, ChecklistItem[]>;
  tasks?: Task[];
  blocked?: Profile[];
}

export type StubData = ReturnType<typeof createStubData>;

/** The state behind the stub backend, with a log for each room and one for the user. */
export function createStubData(seed: StubSeed) {
  const {
    contacts = [],
    profiles = [],
    members = {},
    checklists = {},
    tasks = [],
    blocked = [],
  } = seed;
  const account = { user: seed.user ?? CURRENT_USER };
  const users = [...contacts, ...profiles];
  const rooms = new Map<string, Room>();
  const messages = Object.values(seed.messages ?? {}).flat();
  const roomChanges: RoomChange[] = [];
  const userChanges: UserChange[] = [];

  function getMessages(roomId: string) {
    return messages.filter(message => message.roomId === roomId);
  }

  function getMessage(messageId = ''): Message {
    const message = messages.find(({ id }) => id === messageId);
    if (!message) {
      throw createApiError('message_not_found');
    }
    return message;
  }

  function getRoom(roomId = ''): Room {
    const room = rooms.get(roomId);
    if (!room) {
      throw createApiError('room_not_found');
    }
    return room;
  }

  function addRoomChange(
    roomId: string,
    fields: Pick<RoomChange, 'type' | 'entityId'> & Partial<RoomChange>
  ): RoomChange {
    const room = getRoom(roomId);
    const change: RoomChange = { log: 'room', roomId, seq: room.seq + 1, users: [], ...fields };
    roomChanges.push(change);
    rooms.set(roomId, { ...applyRoomChange(room, change, account.user.id), seq: change.seq });
    return change;
  }

  function addUserChange(fields: Omit<UserChange, 'log' | 'seq'>): UserChange {
    const change: UserChange = { log: 'user', seq: userChanges.length + 1, ...fields };
    userChanges.push(change);
    return change;
  }

  for (const room of seed.rooms ?? []) {
    const lastMessage = room.lastMessage ?? getMessages(room.id).at(-1);
    const seq = Math.max(room.seq, lastMessage?.seq ?? 0);
    rooms.set(room.id, { ...room, lastMessage, seq, users: [...room.users, ...users] });
  }

  return {
    account,
    contacts,
    users,
    members,
    checklists,
    tasks,
    blocked,
    rooms,
    roomChanges,
    userChanges,
    getRoom,
    getMessage,
    getMessages,
    addRoomChange,
    addUserChange,

    addMessage(roomId: string, overrides: Partial<Message> = {}): RoomChange {
      const seq = getRoom(roomId).seq + 1;
      const message = createMessage({
        createdAt: new Date().toISOString(),
        ...overrides,
        roomId,
        seq,
      });
      messages.push(message);
      return addRoomChange(roomId, { type: 'message:new', entityId: message.id, message });
    },

    updateMessage(
      roomId: string,
      messageId: string,
      overrides: Partial<Message>,
      type: 'message:update' | 'message:delete' = 'message:update'
    ): RoomChange {
      const index = messages.findIndex(({ id }) => id === messageId);
      const deletedAttachmentIds =
        type === 'message:delete' ? messages[index]?.attachments?.map(({ id }) => id) : undefined;
      const message = createMessage({ ...messages[index], ...overrides });
      messages[index] = message;
      return addRoomChange(roomId, { type, entityId: messageId, message, deletedAttachmentIds });
    },

    /** Replaces the user's view of a room. Without `room`, the user is no longer a member. */
    setMembership(roomId: string, room?: Room): UserChange {
      if (room) {
        rooms.set(roomId, room);
      } else {
        rooms.delete(roomId);
      }
      return addUserChange({ type: 'membership:update', entityId: roomId, room });
    },
  };
}
