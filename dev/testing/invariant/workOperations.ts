import type { Api } from '../../../src/api/api';
import type { Task } from '../../../src/api/types';
import type { RoomCollections } from '../../../src/cache/roomCollections';
import { getHandoverActions } from '../../../src/work/handovers';
import {
  createApprovalEntry,
  createHandoverEntry,
  createStepEntry,
  createTickEntry,
} from '../../../src/work/workEntries';
import { createDocument, createPhoto } from './messageOperations';
import { defineWrite, getEngine, type Operation, type Step } from './operations';

function selectItem<Item>(items: Item[] | undefined, { messageOffset }: Step): Item | undefined {
  return items?.[messageOffset % items.length];
}

function selectTask(step: Step, type: Task['type']) {
  const tasks = step.device.services.cache.getOverview()?.tasks;
  return selectItem(
    tasks?.filter(task => task.type === type),
    step
  );
}

function getChecklist({ device, roomId }: Step) {
  return device.services.cache.getCollection(roomId, 'checklist');
}

/** Defines a write to an item, a note or an album, which first loads the room's list of them. */
function defineEntityWrite<Name extends 'checklist' | 'notes' | 'albums'>(
  weight: number,
  name: Name,
  write: (api: Api, list: RoomCollections[Name], step: Step) => Promise<unknown>
): Operation {
  return defineWrite(weight, async (api, step) => {
    await getEngine(step).sync.loadCollection(step.roomId, name);
    const list = step.device.services.cache.getCollection(step.roomId, name);
    return list && write(api, list, step);
  });
}

export const WORK_OPERATIONS: Record<string, Operation> = {
  sendHandover: {
    weight: 5,
    isExclusive: true,
    run(step) {
      const fields = { title: step.text, details: '', assigneeId: step.otherUserId };
      const entry = createHandoverEntry(step.roomId, step.device.userId, fields);
      return getEngine(step).transfers.queueEntry(entry, step.flag ? [createPhoto(step)] : []);
    },
  },
  addHandoverStep: {
    weight: 7,
    isExclusive: true,
    run(step) {
      const task = selectTask(step, 'handover');
      const actions =
        task?.handover &&
        getHandoverActions(
          task.handover,
          step.device.userId,
          task.message.senderId === step.device.userId
        );
      const action = actions?.at(step.flag ? 0 : -1);
      if (!task || !action) {
        return undefined;
      }
      const entry = createStepEntry({
        roomId: task.roomId,
        messageId: task.message.id,
        title: step.text,
        action,
        note: step.text,
        assigneeId: action === 'reassign' ? step.otherUserId : undefined,
      });
      return getEngine(step).transfers.queueEntry(
        entry,
        action === 'complete' ? [createPhoto(step)] : []
      );
    },
  },
  sendApproval: {
    weight: 4,
    isExclusive: true,
    run(step) {
      const fields = { subject: step.text, description: '', approverIds: [step.otherUserId] };
      const entry = createApprovalEntry(step.roomId, fields);
      return getEngine(step).transfers.queueEntry(entry, step.flag ? [createDocument(step)] : []);
    },
  },
  closeApproval: defineWrite(4, async (api, step) => {
    const task = selectTask(step, 'approval');
    if (task?.group === 'for_me') {
      await api.approvals.decide(task.message.id, {
        decision: step.flag ? 'approved' : 'rejected',
      });
    } else if (task) {
      await api.approvals.withdraw(task.message.id);
    }
  }),

  addChecklistItem: defineWrite(7, (api, { roomId, text }) =>
    api.checklist.addItem(roomId, { text })
  ),
  tickItem: {
    weight: 6,
    isExclusive: true,
    run(step) {
      const checklist = getChecklist(step);
      const item = selectItem(checklist?.items, step);
      if (!checklist || !item) {
        return undefined;
      }
      const { roomId, flag } = step;
      const done = !item.done;
      const entry = createTickEntry({
        roomId,
        itemId: item.id,
        title: item.text,
        runId: checklist.runId,
        done,
      });
      return getEngine(step).transfers.queueEntry(entry, done && flag ? [createPhoto(step)] : []);
    },
  },
  editOrDeleteItem: defineEntityWrite(3, 'checklist', async (api, { items }, step) => {
    const item = selectItem(items, step);
    return (
      item &&
      (step.flag
        ? api.checklist.editItem(item.id, { text: step.text })
        : api.checklist.deleteItem(item.id))
    );
  }),
  moveItemToTop: defineEntityWrite(2, 'checklist', async (api, { items }) => {
    const item = items.at(-1);
    return item && api.checklist.moveItem(item.id, {});
  }),
  resetChecklist: defineEntityWrite(2, 'checklist', (api, { runId }, { roomId }) =>
    api.checklist.reset(roomId, { runId })
  ),

  writeNote: defineEntityWrite(
    6,
    'notes',
    (api, { notes }, { roomId, text, flag, messageOffset }) => {
      const note = notes[messageOffset];
      const content = { title: text, body: text };
      if (!note) {
        return api.notes.create(roomId, content);
      }
      return flag
        ? api.notes.update(note.id, { ...content, version: note.version })
        : api.notes.delete(note.id);
    }
  ),
  writeAlbum: defineEntityWrite(
    5,
    'albums',
    (api, { albums }, { roomId, text, flag, messageOffset }) => {
      const album = albums[messageOffset];
      if (!album) {
        return api.albums.create(roomId, { name: text });
      }
      return flag ? api.albums.rename(album.id, { name: text }) : api.albums.delete(album.id);
    }
  ),
  addAlbumPhoto: defineEntityWrite(2, 'albums', async (api, { albums }, step) => {
    const album = selectItem(albums, step);
    return (
      album &&
      getEngine(step).transfers.sendWithPhoto(createPhoto(step), attachmentId =>
        api.albums.addPhotos(album.id, { photos: [{ attachmentId, caption: step.text }] })
      )
    );
  }),
};
