import type { Api } from '../../../src/api/api';
import type { Member, Profile, Room, Task } from '../../../src/api/types';
import {
  MESSAGE_LIST_NAMES,
  ROOM_COLLECTIONS,
  type MessageListName,
} from '../../../src/cache/roomCollections';
import type { SimulatedDevice } from '../simulatedDevice';

const MAX_PAGE_SIZE = 250;

/** Fetches every message of a room, oldest first, with the `seq` of the newest page. */
export async function fetchHistory(api: Api, roomId: string) {
  let page = await api.messages.list(roomId, { limit: MAX_PAGE_SIZE });
  const { messages, seq } = page;
  while (page.hasMore) {
    page = await api.messages.list(roomId, { limit: MAX_PAGE_SIZE, before: messages[0]?.seq });
    messages.unshift(...page.messages);
  }
  return { messages, seq };
}

function sortMembers(members: Member[]) {
  return [...members].sort((first, second) => first.userId.localeCompare(second.userId));
}

function expectProfiles({ services }: SimulatedDevice, profiles: Profile[]) {
  const directory = services.cache.getProfiles();
  expect(profiles.map(profile => directory[profile.id])).toEqual(profiles);
}

async function expectMessages(
  { services, directApi }: SimulatedDevice,
  room: Room,
  name: MessageListName
) {
  const list = services.cache.getCollection(room.id, name);
  if (!list) {
    return;
  }
  const { messages, seq } = await (name === 'messages' || name === 'window'
    ? fetchHistory(directApi, room.id)
    : directApi.messages.listMedia(room.id, { category: name, limit: MAX_PAGE_SIZE }));
  // A list must hold every message in its range, which is open at an end that it claims to reach.
  const firstSeq = list.hasMore ? (list.messages[0]?.seq ?? Infinity) : 0;
  const lastSeq = list.hasNewer ? (list.messages.at(-1)?.seq ?? 0) : Infinity;
  expect(list.messages).toEqual(
    messages.filter(message => message.seq >= firstSeq && message.seq <= lastSeq)
  );
  expect(list.seq).toBe(seq);
}

async function expectMembers(device: SimulatedDevice, room: Room) {
  const list = device.services.cache.getCollection(room.id, 'members');
  if (list) {
    const { members, users } = await device.directApi.members.list(room.id);
    expect(sortMembers(list.members)).toEqual(sortMembers(members));
    expectProfiles(device, users);
  }
}

async function expectWorkLists(device: SimulatedDevice, room: Room) {
  for (const name of ['checklist', 'notes', 'albums'] as const) {
    const list = device.services.cache.getCollection(room.id, name);
    if (list) {
      const snapshot = await ROOM_COLLECTIONS[name].fetchSnapshot?.(device.directApi, room.id);
      expect(list).toEqual(snapshot?.value);
      expectProfiles(device, snapshot?.users ?? []);
    }
  }
}

function sortTasks(tasks: Task[]) {
  return [...tasks].sort((first, second) => first.id.localeCompare(second.id));
}

async function expectUserLists(device: SimulatedDevice) {
  const { services, directApi } = device;
  const [{ tasks, users }, { blocked }] = await Promise.all([
    directApi.tasks.list(),
    directApi.safety.listBlocks(),
  ]);
  const { tasks: cachedTasks, blockedIds } = services.cache.getOverview() ?? {};
  expect(cachedTasks && sortTasks(cachedTasks)).toEqual(sortTasks(tasks));
  expect(blockedIds && new Set(blockedIds)).toEqual(new Set(blocked.map(({ id }) => id)));
  expectProfiles(device, [...users, ...blocked]);
}

async function expectGames({ services, directApi }: SimulatedDevice) {
  for (const session of services.cache.listGames()) {
    expect(session).toEqual({ ...(await directApi.games.get(session.game.id)), users: [] });
  }
}

/** Asserts that everything the device has cached equals a fresh fetch. */
export async function expectCacheToMatchServer(device: SimulatedDevice) {
  const { services, directApi } = device;
  const [{ rooms, userSeq }, { contacts }, account] = await Promise.all([
    directApi.rooms.list(),
    directApi.contacts.list(),
    directApi.account.get(),
  ]);
  const overview = services.cache.getOverview();

  expect(overview?.seq).toBe(userSeq);
  expect(overview?.rooms).toEqual(
    Object.fromEntries(rooms.map(room => [room.id, { ...room, users: [] }]))
  );
  expect(new Set(overview?.contactIds)).toEqual(new Set(contacts.map(contact => contact.id)));
  expect(services.store.getState().session.user).toEqual(account);
  expectProfiles(device, [...contacts, ...rooms.flatMap(room => room.users)]);
  await expectUserLists(device);
  await expectGames(device);
  for (const room of rooms) {
    for (const name of MESSAGE_LIST_NAMES) {
      await expectMessages(device, room, name);
    }
    await expectMembers(device, room);
    await expectWorkLists(device, room);
  }
}
