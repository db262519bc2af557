import { accounts, test as base, type ApiSession, type AppPage } from '../support';
import { openRoom } from './chat';

export const ROOM_NAME = 'Level 12 slab';

interface MediaRoom {
  roomId: string;
  /** The group's admin, whose device `page` is. */
  owner: ApiSession;
  peer: ApiSession;
  page: AppPage;
}

/** Adds `room`: a new group of two, open on its admin's device. */
export const test = base.extend<{ room: MediaRoom; allowedError: RegExp | undefined }>({
  allowedError: [undefined, { option: true }],

  room: async ({ api, openApp, allowedError }, provideRoom) => {
    const [owner, peer] = await Promise.all([api.signIn(accounts[0]), api.signIn(accounts[1])]);
    const { id: roomId } = await owner.createGroup(ROOM_NAME, [peer]);
    const page = await openApp({
      account: accounts[0],
      allowedErrors: allowedError && [allowedError],
    });
    await openRoom(page, ROOM_NAME);
    await provideRoom({ roomId, owner, peer, page });
  },
});
