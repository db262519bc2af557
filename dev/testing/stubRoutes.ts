import type { Message } from '../../src/api/types';
import type { StubData } from './stubData';
import type { StubRequest } from './stubRouter';

const MESSAGE_PAGE_SIZE = 50;
const CHANGE_PAGE_SIZE = 200;

function getChangePage<Change extends { seq: number }>(log: Change[], { query }: StubRequest) {
  const changes = log.filter(change => change.seq > Number(query.after));
  return {
    changes: changes.slice(0, CHANGE_PAGE_SIZE),
    hasMore: changes.length > CHANGE_PAGE_SIZE,
  };
}

/** The routes that the sync engine and the outbox call by themselves. */
export function createDefaultRoutes(data: StubData) {
  const { account, users } = data;
  return {
    'POST /auth/login': () => ({ token: 'test-token', user: account.user }),
    'POST /auth/logout': () => undefined,
    'GET /me': () => account.user,
    'PATCH /me': ({ body }: StubRequest) => {
      account.user = { ...account.user, ...body, version: account.user.version + 1 };
      return account.user;
    },
    'GET /me/changes': (request: StubRequest) => getChangePage(data.userChanges, request),
    'GET /contacts': () => ({ contacts: data.contacts, userSeq: data.userChanges.length }),
    'GET /rooms': () => ({ rooms: [...data.rooms.values()], userSeq: data.userChanges.length }),
    'GET /rooms/{roomId}/changes': (request: StubRequest) => {
      const { id } = data.getRoom(request.params.roomId);
      return getChangePage(
        data.roomChanges.filter(change => change.roomId === id),
        request
      );
    },
    'GET /rooms/{roomId}/members': ({ params }: StubRequest) => {
      const { id, seq } = data.getRoom(params.roomId);
      return { members: data.members[id] ?? [], seq, users };
    },
    'GET /rooms/{roomId}/messages': ({ params, query }: StubRequest) => {
      const { id, seq } = data.getRoom(params.roomId);
      const before = Number(query.before ?? Infinity);
      const messages = data.getMessages(id).filter(message => message.seq < before);
      const hasMore = messages.length > MESSAGE_PAGE_SIZE;
      return { messages: messages.slice(-MESSAGE_PAGE_SIZE), hasMore, seq, users };
    },
    'POST /rooms/{roomId}/messages': ({ params, body }: StubRequest) => {
      const { id } = data.getRoom(params.roomId);
      const fields = { ...(body as Partial<Message>), senderId: account.user.id };
      const stored = data
        .getMessages(id)
        .find(message => message.clientMessageId === fields.clientMessageId);
      return stored ?? data.addMessage(id, fields).message;
    },
    'PUT /rooms/{roomId}/read-marker': ({ params, body }: StubRequest) => {
      const room = data.getRoom(params.roomId);
      data.setMembership(room.id, { ...room, lastReadSeq: Number(body.seq), unreadCount: 0 });
    },
  };
}
