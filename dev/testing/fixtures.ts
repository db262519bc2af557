import { ApiError } from '../../src/api/errors';
import type { ErrorCode, Member, Message, Profile, Room, User } from '../../src/api/types';

const CREATED_AT = '2027-01-09T02:00:00Z';

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  unauthorized: 401,
  not_found: 404,
  room_not_found: 404,
  rate_limited: 429,
  internal_error: 500,
  storage_full: 507,
};

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'me',
    email: 'somchai@example.com',
    emailVerified: true,
    phone: '+66812345678',
    displayName: 'Somchai',
    status: 'available',
    language: 'en',
    createdAt: CREATED_AT,
    version: 1,
    ...overrides,
  };
}

export const CURRENT_USER = createUser();

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return { id: 'u2', displayName: 'Lek', status: 'available', version: 1, ...overrides };
}

export function createRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: 'r1',
    type: 'group',
    name: overrides.type === 'direct' ? undefined : 'Tower B',
    memberCount: 2,
    role: 'admin',
    muted: false,
    seq: overrides.lastMessage?.seq ?? 0,
    lastReadSeq: 0,
    unreadCount: 0,
    lastActivityAt: overrides.lastMessage?.createdAt ?? CREATED_AT,
    users: [],
    ...overrides,
  };
}

export function createMessage(overrides: Partial<Message> = {}): Message {
  const { roomId = 'r1', seq = 1, kind = 'text' } = overrides;
  const text = kind === 'text' ? `Message ${seq}` : undefined;
  return {
    id: `${roomId}-m${seq}`,
    roomId,
    seq,
    senderId: 'u2',
    kind,
    text,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Creates messages with `seq` from 1 to `count`. */
export function createMessages(count: number, overrides: Partial<Message> = {}): Message[] {
  return Array.from({ length: count }, (_, index) =>
    createMessage({ ...overrides, seq: index + 1 })
  );
}

export function createMember(overrides: Partial<Member> = {}): Member {
  return { userId: 'u2', role: 'member', joinedAt: CREATED_AT, ...overrides };
}

/** A stub route that throws this error answers with it. */
export function createApiError(
  code: ApiError['code'],
  details: { fields?: ApiError['fields']; retryAfterSeconds?: number } = {}
): ApiError {
  const status = STATUS_BY_CODE[code as ErrorCode] ?? 400;
  return new ApiError({ code, message: `stubbed ${code}`, status, ...details });
}
