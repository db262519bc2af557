import { v4 as createUuid } from 'uuid';

import type { Api } from '../../../src/api/api';
import { createMessagePreview } from '../../../src/cache/messagePreview';
import type { PickedFile } from '../../../src/native/mediaPicker';
import { confirmMessage } from '../../../src/outbox/confirmations';
import {
  queueEdit,
  queueForward,
  queueMessage,
  queueReaction,
} from '../../../src/outbox/outboxSlice';
import { REACTION_TYPES } from '../../../src/rooms/messageRules';
import { defineWrite, getEngine, type Operation, type Step } from './operations';

const MEDIA_CATEGORIES = ['visual', 'files', 'links'] as const;
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64'
);

export function createPhoto({ device }: Step): PickedFile {
  return {
    ...device.nativeModules.files.createSource('slab.png', 'image/png', ONE_PIXEL_PNG),
    kind: 'image',
  };
}

export function createDocument({ device, text }: Step): PickedFile {
  return {
    ...device.nativeModules.files.createSource('แบบ.txt', 'text/plain', text),
    kind: 'file',
  };
}

/** Creates one second of silence as an 8 kHz, 16-bit mono WAV. */
function createRecording({ device }: Step): PickedFile {
  const header = Buffer.from(
    '52494646a43e000057415645666d74201000000001000100401f0000803e00000200100064617461803e0000',
    'hex'
  );
  const content = Buffer.concat([header, Buffer.alloc(16_000)]);
  return {
    ...device.nativeModules.files.createSource('voice.wav', 'audio/wav', content),
    kind: 'file',
  };
}

function selectMessage({ device, roomId, messageOffset }: Step, senderId?: string) {
  const messages = device.services.cache.getCollection(roomId, 'messages')?.messages ?? [];
  const candidates = messages.filter(message => !senderId || message.senderId === senderId);
  return candidates.at(-1 - messageOffset) ?? candidates[0];
}

function defineMessageWrite(
  weight: number,
  write: (api: Api, messageId: string, step: Step) => Promise<unknown>
): Operation {
  return defineWrite(weight, async (api, step) => {
    const message = selectMessage(step, step.flag ? step.device.userId : undefined);
    return message && write(api, message.id, step);
  });
}

export const MESSAGE_OPERATIONS: Record<string, Operation> = {
  sendMention: {
    weight: 3,
    run({ device, roomId, otherUserId, flag }) {
      const mentions = [{ userId: flag ? 'everyone' : otherUserId, start: 0, length: 4 }];
      device.services.store.dispatch(queueMessage(roomId, '@Lek example.com', { mentions }));
    },
  },
  sendReply: {
    weight: 5,
    run(step) {
      const message = selectMessage(step);
      const options = { replyTo: message && createMessagePreview(message), important: step.flag };
      step.device.services.store.dispatch(queueMessage(step.roomId, step.text, options));
    },
  },
  sendFile: {
    weight: 3,
    isExclusive: true,
    run: step =>
      getEngine(step).transfers.queueFiles({
        destinations: [{ roomId: step.roomId, clientMessageId: createUuid() }],
        files: [step.flag ? createPhoto(step) : createDocument(step)],
        text: '',
      }),
  },
  sendVoice: {
    weight: 2,
    isExclusive: true,
    run: step =>
      getEngine(step).transfers.queueFiles({
        destinations: [{ roomId: step.roomId, clientMessageId: createUuid() }],
        files: [createRecording(step)],
        text: '',
        voice: { durationMs: 1000, waveform: [0] },
      }),
  },
  forwardMessage: {
    weight: 3,
    run(step) {
      const message = selectMessage(step);
      const roomId = step.roomIds.at(-1) ?? step.roomId;
      return message && step.device.services.store.dispatch(queueForward(roomId, message));
    },
  },
  setReaction: {
    weight: 6,
    run(step) {
      const message = selectMessage(step);
      const type = step.flag ? undefined : REACTION_TYPES[step.messageOffset];
      return (
        message && step.device.services.store.dispatch(queueReaction(step.roomId, message.id, type))
      );
    },
  },
  editMessage: {
    weight: 6,
    run(step) {
      const { device, roomId, otherUserId, flag, text } = step;
      const message = selectMessage(step, device.userId);
      const content = flag
        ? { text: '@Lek example.org', mentions: [{ userId: otherUserId, start: 0, length: 4 }] }
        : { text, mentions: [] };
      return (
        message &&
        device.services.store.dispatch(queueEdit({ roomId, messageId: message.id, ...content }))
      );
    },
  },
  confirmMessage: {
    weight: 4,
    run({ device: { services }, roomId }) {
      const messageId = services.cache.getRoom(roomId)?.unconfirmedMessageIds?.[0];
      return messageId && confirmMessage(services.store, roomId, messageId);
    },
  },
  pinMessage: defineMessageWrite(4, (api, messageId, { roomId }) =>
    api.rooms.pinMessage(roomId, { messageId })
  ),
  unpinMessage: defineWrite(1, (api, { roomId }) => api.rooms.unpinMessage(roomId)),
  markImportant: defineMessageWrite(3, (api, messageId) => api.messages.markImportant(messageId)),
  restartReminders: defineMessageWrite(1, (api, messageId) =>
    api.messages.restartReminders(messageId)
  ),
  hideMessage: defineMessageWrite(3, (api, messageId) => api.messages.hide(messageId)),
  deleteMessage: defineMessageWrite(6, (api, messageId) => api.messages.delete(messageId)),
  setAvatar: defineWrite(1, (api, step) =>
    getEngine(step).transfers.sendWithPhoto(step.flag ? createPhoto(step) : null, avatarId =>
      api.account.update({ avatarId })
    )
  ),
  setRoomPhoto: defineWrite(2, (api, step) =>
    getEngine(step).transfers.sendWithPhoto(step.flag ? createPhoto(step) : null, attachmentId =>
      api.rooms.setPhoto(step.roomId, { attachmentId })
    )
  ),

  loadMedia: {
    weight: 3,
    run: step =>
      Promise.all(
        MEDIA_CATEGORIES.map(category => getEngine(step).sync.loadCollection(step.roomId, category))
      ),
  },
  jumpToOldMessage: {
    weight: 2,
    run: step =>
      getEngine(step)
        .sync.getRoomSync(step.roomId)
        .jumpToSeq(1 + step.messageOffset),
  },
  loadNewerMessages: {
    weight: 1,
    run: step => getEngine(step).sync.getRoomSync(step.roomId).loadNewerMessages(),
  },
};
