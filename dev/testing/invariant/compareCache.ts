import type { Member, Profile, Room } from '../../../src/api/types';
import type { SimulatedDevice } from '../simulatedDevice';

function sortMembers(members: Member[]) {
  return [...members].sort((first, second) => first.userId.localeCompare(second.userId));
}

function expectProfiles({ services }: SimulatedDevice, profiles: Profile[]) {
  const directory = services.cache.getProfiles();
  expect(profiles.map(profile => directory[profile.id])).toEqual(profiles);
}

async function expectMessages({ services, directApi }: SimulatedDevice, room: Room) {
  const history = services.cache.getCollection(room.id, 'messages');
  if (history) {
    // A history that claims to be complete is compared with one message more than it holds.
    const limit = history.messages.length + (history.hasMore ? 0 : 1);
    const { messages, hasMore, seq } = await directApi.messages.list(room.id, { limit });
    expect(history).toEqual({ messages, hasMore, seq });
  }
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
    await expectMessages(device, room);
    await expectMembers(device, room);
  }
}
