import type { Api } from '../../../src/api/api';
import { queueMessage } from '../../../src/outbox/outboxSlice';
import { markRoomRead } from '../../../src/rooms/readMarkers';
import type { SimulatedDevice } from '../simulatedDevice';

/** The random inputs of one step. The server refuses some combinations, which is part of the test. */
export interface Step {
  device: SimulatedDevice;
  roomId: string;
  otherDevice: SimulatedDevice;
  otherUserId: string;
  flag: boolean;
  /** Selects a cached message, counting back from the newest. */
  messageOffset: number;
  /** Differs in every step. */
  text: string;
  /** The rooms that later steps choose from. */
  roomIds: string[];
}

export interface Operation {
  weight: number;
  /** Whether the next step waits for this one. Otherwise the two race. */
  isExclusive?: boolean;
  run(step: Step): unknown;
}

export function getEngine({ device }: Step) {
  return device.services.session.getEngine();
}

export function defineWrite(
  weight: number,
  write: (api: Api, step: Step) => Promise<unknown>
): Operation {
  return {
    weight,
    async run(step) {
      const { api, sync } = getEngine(step);
      await write(api, step);
      await sync.pullAfterWrite(step.roomId);
    },
  };
}

function defineFault(weight: number, faults: Partial<SimulatedDevice['faults']>): Operation {
  return {
    weight,
    run({ device }) {
      Object.assign(device.faults, faults);
      device.needsReconnect = true;
    },
  };
}

/** Add an operation here, or in a sibling module, for each new kind of write. */
export const USER_OPERATIONS: Record<string, Operation> = {
  sendMessage: {
    weight: 12,
    run: ({ device, roomId, text }) => device.services.store.dispatch(queueMessage(roomId, text)),
  },
  markRead: {
    weight: 5,
    run: ({ device: { services }, roomId }) => markRoomRead(services.store, services.cache, roomId),
  },
  createRoom: {
    weight: 1,
    async run(step) {
      const { api, sync } = getEngine(step);
      const kind = step.flag
        ? { type: 'direct' as const }
        : { type: 'group' as const, name: step.text };
      const room = await api.rooms.create({ ...kind, memberIds: [step.otherUserId] });
      sync.addRoom(room);
      step.roomIds.push(room.id);
    },
  },
  renameRoom: defineWrite(2, (api, { roomId, text }) => api.rooms.update(roomId, { name: text })),
  setMuted: defineWrite(2, (api, { roomId, flag }) => api.rooms.setMuted(roomId, { muted: flag })),
  addMember: defineWrite(5, (api, { roomId, otherUserId }) =>
    api.members.add(roomId, { memberIds: [otherUserId] })
  ),
  removeMember: defineWrite(2, (api, { roomId, otherUserId }) =>
    api.members.remove(roomId, otherUserId)
  ),
  setRole: defineWrite(3, (api, { roomId, otherUserId, flag }) =>
    api.members.setRole(roomId, otherUserId, { role: flag ? 'admin' : 'member' })
  ),
  setContact: defineWrite(2, (api, { otherUserId, flag }) =>
    flag ? api.contacts.add(otherUserId) : api.contacts.remove(otherUserId)
  ),
  setBlocked: defineWrite(3, (api, { otherUserId, flag }) =>
    flag ? api.safety.block(otherUserId) : api.safety.unblock(otherUserId)
  ),
  joinByInvite: {
    weight: 3,
    async run(step) {
      const { api, sync } = getEngine(step);
      const { code } = await step.otherDevice.directApi.invites.get(step.roomId);
      sync.addRoom(await api.invites.join({ code }));
    },
  },
  renameUser: defineWrite(2, (api, { text }) => api.account.update({ displayName: text })),
  setStatus: defineWrite(1, (api, { flag }) =>
    api.account.update({ status: flag ? 'busy' : 'available' })
  ),

  loadMembers: {
    weight: 3,
    run: step => getEngine(step).sync.loadCollection(step.roomId, 'members'),
  },
  loadOlderMessages: {
    weight: 2,
    run: step => getEngine(step).sync.getRoomSync(step.roomId).loadOlderMessages(),
  },
};

export const DEVICE_OPERATIONS: Record<string, Operation> = {
  dropEvents: defineFault(2, { eventDropCount: 2 }),
  dropResponse: defineFault(1, { responseDropCount: 1 }),
  delayResponses: {
    weight: 2,
    run: ({ device, flag }) => Object.assign(device.faults, { responseDelayMs: flag ? 60 : 0 }),
  },
  goOffline: {
    weight: 1,
    run({ device }) {
      device.network.setOnline(false);
      device.needsReconnect = true;
    },
  },
  reconnect: { weight: 3, run: ({ device }) => device.network.setOnline(true) },
  enterBackground: {
    weight: 2,
    isExclusive: true,
    run: ({ device }) => device.services.handleBackground(),
  },
  restart: { weight: 2, isExclusive: true, run: ({ device }) => device.restart() },
};
