import type { Member, Profile, Room } from '../../../src/api/types';
import { MESSAGE_LIST_NAMES, type MessageListName } from '../../../src/cache/roomCollections';
import type { SimulatedDevice } from '../simulatedDevice';

/** More messages than any room of the test has. */
const MAX_PAGE_SIZE = 250;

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
    ? directApi.messages.list(room.id, { limit: MAX_PAGE_SIZE })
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
  for (const room of rooms) {
    for (const name of MESSAGE_LIST_NAMES) {
      await expectMessages(device, room, name);
    }
    await expectMembers(device, room);
  }
}
