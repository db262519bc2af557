import type { Album, Approval, ChecklistItem, Handover, Note, Task } from '../../src/api/types';
import { createMessagePreview } from '../../src/cache/messagePreview';
import { createMessage } from './fixtures';

const { createdAt } = createMessage();

/** Creates an open handover from `u2` to the current user. */
export function createHandover(overrides: Partial<Handover> = {}): Handover {
  const { assigneeId = 'me' } = overrides;
  return {
    title: 'Cure the slab',
    details: '',
    assigneeId,
    state: 'open',
    assigneeActions: ['accept', 'decline'],
    senderActions: ['reassign', 'cancel'],
    steps: [{ type: 'create', userId: 'u2', assigneeId, at: createdAt, receivedAt: createdAt }],
    ...overrides,
  };
}

/** Creates a request that waits for the current user. */
export function createApproval(overrides: Partial<Approval> = {}): Approval {
  return {
    subject: 'Overtime on Saturday',
    description: '',
    approverIds: ['me'],
    pendingApproverIds: ['me'],
    state: 'pending',
    decisions: [],
    ...overrides,
  };
}

/** Creates a task for the current user, a handover unless `overrides` has another `type`. */
export function createTask(overrides: Partial<Task> = {}): Task {
  const { type = 'handover', roomId = 'r1' } = overrides;
  const handover = overrides.handover ?? (type === 'handover' ? createHandover() : undefined);
  const approval = overrides.approval ?? (type === 'approval' ? createApproval() : undefined);
  const kind = type === 'important' ? 'text' : type;
  const text = handover?.title ?? approval?.subject ?? 'Message 1';
  const message = overrides.message ?? createMessagePreview(createMessage({ roomId, kind, text }));
  return {
    id: `${type}:${message.id}`,
    type,
    group: 'for_me',
    roomId,
    message,
    createdAt,
    handover,
    approval,
    ...overrides,
  };
}

export function createChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  const { position = 1 } = overrides;
  return { id: `item-${position}`, text: `Item ${position}`, position, done: false, ...overrides };
}

export function createNote(overrides: Partial<Note> = {}): Note {
  const fields = { id: 'n1', roomId: 'r1', authorId: 'me', version: 1, updatedAt: createdAt };
  return { ...fields, title: 'Gate', body: 'North', ...overrides };
}

export function createAlbum(overrides: Partial<Album> = {}): Album {
  const fields = { id: 'a1', roomId: 'r1', authorId: 'me', version: 1, updatedAt: createdAt };
  return { ...fields, name: 'Rebar', photoCount: 0, ...overrides };
}
