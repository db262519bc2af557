import { v4 as createUuid } from 'uuid';

import type { Album, Approval, Handover } from '../api/types';
import type {
  QueuedAlbumPhoto,
  QueuedHandoverStep,
  QueuedMessage,
  QueuedTick,
} from '../outbox/entries';
import type { StagedFile } from '../transfers/stagedFile';

type GeneratedField = 'kind' | 'id' | 'tappedAt' | 'files' | 'errorCode';

export type WorkEntry = QueuedMessage | QueuedHandoverStep | QueuedTick;
export type HandoverFields = Pick<Handover, 'title' | 'details' | 'assigneeId' | 'dueAt'>;
export type ApprovalFields = Pick<Approval, 'subject' | 'description' | 'approverIds'>;
export type StepFields = Omit<QueuedHandoverStep, GeneratedField>;

function createMessageEntry(roomId: string, text: string): QueuedMessage {
  return { kind: 'message', id: createUuid(), roomId, text, createdAt: new Date().toISOString() };
}

export function createHandoverEntry(
  roomId: string,
  userId: string,
  fields: HandoverFields
): QueuedMessage {
  const entry = createMessageEntry(roomId, fields.title);
  const at = entry.createdAt;
  const handover: Handover = {
    ...fields,
    state: 'open',
    assigneeActions: [],
    senderActions: [],
    steps: [{ type: 'create', userId, at, receivedAt: at, assigneeId: fields.assigneeId }],
  };
  return { ...entry, handover };
}

export function createApprovalEntry(roomId: string, fields: ApprovalFields): QueuedMessage {
  return {
    ...createMessageEntry(roomId, fields.subject),
    approval: {
      ...fields,
      state: 'pending',
      pendingApproverIds: fields.approverIds,
      decisions: [],
    },
  };
}

export function createStepEntry(fields: StepFields): QueuedHandoverStep {
  return { ...fields, kind: 'handoverStep', id: createUuid(), tappedAt: new Date().toISOString() };
}

export function createTickEntry(fields: Omit<QueuedTick, GeneratedField>): QueuedTick {
  return { ...fields, kind: 'tick', id: createUuid(), tappedAt: new Date().toISOString() };
}

export function createAlbumPhotoEntry(
  { id: albumId, roomId, name: albumName }: Album,
  file: StagedFile,
  caption: string
): QueuedAlbumPhoto {
  return {
    kind: 'albumPhoto',
    id: createUuid(),
    roomId,
    albumId,
    albumName,
    caption,
    files: [file],
  };
}
