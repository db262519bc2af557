import type { MediaCategory, Message, ReactionType, Schemas } from '../../src/api/types';
import { isInCategory } from '../../src/cache/mediaList';
import { applyConfirmations } from '../../src/outbox/confirmations';
import { applyReaction } from '../../src/rooms/localChanges';
import { createApiError, createAttachment } from './fixtures';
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

function getMessagePage(messages: Message[], { before, after, around }: StubRequest['query']) {
  const countBelow = (seq: number) => messages.filter(message => message.seq < seq).length;
  let start = countBelow(Number(before ?? Infinity)) - MESSAGE_PAGE_SIZE;
  if (after) {
    start = countBelow(Number(after) + 1);
  } else if (around) {
    start = Math.max(0, countBelow(Number(around)) - MESSAGE_PAGE_SIZE / 2);
  }
  const end = start + MESSAGE_PAGE_SIZE;
  const hasNewer = Boolean(after ?? around) && end < messages.length;
  return {
    messages: messages.slice(Math.max(0, start), end),
    hasMore: start > 0,
    hasNewer: hasNewer || undefined,
  };
}

function createMessageFields(request: Schemas['SendMessageRequest']): Partial<Message> {
  const { clientMessageId, text, mentions, attachmentIds, attachmentOptions, voice } = request;
  const attachments = attachmentIds?.map((id, index) => {
    const { name = id, asFile } = attachmentOptions?.[index] ?? {};
    return createAttachment({ id, name, kind: asFile ? 'file' : 'image' });
  });
  const attachmentKind = attachments?.some(({ kind }) => kind === 'file') ? 'file' : 'media';
  return {
    clientMessageId,
    text,
    mentions,
    attachments,
    kind: attachments ? attachmentKind : 'text',
    ...(voice && { kind: 'voice', voice }),
  };
}

function createForwardFields({ kind, text, attachments, voice }: Message): Partial<Message> {
  return { kind, text, attachments, voice, forwarded: true };
}

/** The routes that the sync engine and the outbox call by themselves. */
export function createDefaultRoutes(data: StubData) {
  const { account, users } = data;
  const uploadedHashes = new Set<unknown>();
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
    'GET /tasks': () => ({ tasks: data.tasks, userSeq: data.userChanges.length, users }),
    'GET /blocks': () => ({ blocked: data.blocked, userSeq: data.userChanges.length }),
    'GET /rooms/{roomId}/checklist': ({ params }: StubRequest) => {
      const { id, seq } = data.getRoom(params.roomId);
      return { runId: 'run-1', items: data.checklists[id] ?? [], seq, users };
    },
    'GET /rooms': () => ({
      rooms: [...data.rooms.values()],
      userSeq: data.userChanges.length,
      epoch: 'epoch-1',
    }),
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
      return { ...getMessagePage(data.getMessages(id), query), seq, users };
    },
    'GET /rooms/{roomId}/media': ({ params, query }: StubRequest) => {
      const { id, seq } = data.getRoom(params.roomId);
      const category = query.category as MediaCategory;
      const messages = data.getMessages(id).filter(message => isInCategory(message, category));
      return { ...getMessagePage(messages, query), seq, users };
    },
    'POST /attachments': ({ body }: StubRequest) => {
      if (body.file === undefined && !uploadedHashes.has(body.sha256)) {
        throw createApiError('attachment_not_found');
      }
      uploadedHashes.add(body.sha256);
      return createAttachment({ id: String(body.sha256), name: String(body.name) });
    },
    'GET /attachments/{attachmentId}': ({ params }: StubRequest) => params.attachmentId,
    'PUT /me/push-token': () => undefined,
    'PUT /messages/{messageId}/confirmation': ({ params: { messageId = '' } }: StubRequest) => {
      for (const room of data.rooms.values()) {
        data.setMembership(room.id, applyConfirmations(room, [{ messageId }]));
      }
    },
    'POST /rooms/{roomId}/messages': ({ params, body }: StubRequest) => {
      const { id } = data.getRoom(params.roomId);
      const fields = {
        ...createMessageFields(body as Schemas['SendMessageRequest']),
        ...(typeof body.forwardedFromId === 'string' &&
          createForwardFields(data.getMessage(body.forwardedFromId))),
        senderId: account.user.id,
      };
      const stored = data
        .getMessages(id)
        .find(message => message.clientMessageId === fields.clientMessageId);
      return stored ?? data.addMessage(id, fields).message;
    },
    'PATCH /messages/{messageId}': ({ params, body }: StubRequest) => {
      const { id, roomId } = data.getMessage(params.messageId);
      return data.updateMessage(roomId, id, { ...body, editedAt: new Date().toISOString() })
        .message;
    },
    'PUT /messages/{messageId}/reaction': ({ params, body }: StubRequest) => {
      const message = data.getMessage(params.messageId);
      const reactions = applyReaction(
        message,
        account.user.id,
        body.type as ReactionType | undefined
      ).reactions;
      return data.updateMessage(message.roomId, message.id, { reactions }).message;
    },
    'GET /rooms/{roomId}/read-markers': ({ params: { roomId } }: StubRequest) => ({
      roomId,
      markers: [],
      users,
    }),
    'EMIT typing:start': () => undefined,
    'EMIT call:sync': () => ({}),
    'PUT /rooms/{roomId}/read-marker': ({ params, body }: StubRequest) => {
      const room = data.getRoom(params.roomId);
      data.setMembership(room.id, { ...room, lastReadSeq: Number(body.seq), unreadCount: 0 });
    },
  };
}
