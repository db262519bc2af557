import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { io, type Socket } from 'socket.io-client';

import {
  accounts,
  expect,
  getResponseData,
  measureReceivedEnergy,
  test as base,
  type ApiSession,
  type AppPage,
} from '../support';
import { openRoom } from './chat';
import { pressButton } from './signUp';

export const GROUP_NAME = 'Level 12 slab pour';
export const RING_TIMEOUT_SECONDS = 45;
export const AUDIBLE_ENERGY = 0.001;
export const SILENT_ENERGY = 0.000001;

export const [callerAccount, calleeAccount] = [accounts[0], accounts[2]];

interface DirectChat {
  roomId: string;
  callerSession: ApiSession;
  calleeSession: ApiSession;
  /** Shows the room. */
  caller: AppPage;
}

interface CallFixtures {
  direct: DirectChat;
  /** The device of `calleeAccount`, which shows the room of `direct`. */
  callee: AppPage;
  /** Starts or joins the call of a room as a device without audio. */
  joinWithoutAudio: (session: ApiSession, roomId: string) => Promise<Socket>;
}

export const test = base.extend<CallFixtures>({
  direct: async ({ api, openApp }, provideChat) => {
    const callerSession = await api.signIn(callerAccount);
    const calleeSession = await api.signIn(calleeAccount);
    const { id: roomId } = await callerSession.createDirectRoom(calleeSession);
    await calleeSession.sendMessage(roomId, 'The pump truck is at gate 2');
    const caller = await openApp({ account: callerAccount });
    await openRoom(caller, calleeAccount.displayName);
    await provideChat({ roomId, callerSession, calleeSession, caller });
  },

  callee: async ({ direct, openApp }, providePage) => {
    const callee = await openApp({ account: calleeAccount });
    await openRoom(callee, direct.callerSession.user.displayName);
    await providePage(callee);
  },

  joinWithoutAudio: async ({ server }, provideJoin) => {
    const sockets: Socket[] = [];
    await provideJoin(async ({ token }, roomId) => {
      const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
      sockets.push(socket);
      expect(await socket.emitWithAck('call:invite', { roomId })).not.toHaveProperty('error');
      return socket;
    });
    sockets.forEach(socket => socket.disconnect());
  },
});

/** Returns the line below the title of the call screen. */
export function getCallStatus(page: Page) {
  return page.getByRole('timer');
}

export function getMuteSwitch(page: Page, t: TFunction) {
  return page.getByRole('switch', { name: t('calls.actions.mute') });
}

export function getCallBar(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('calls.actions.returnToCall') });
}

export function waitForDuration(page: Page) {
  return expect(getCallStatus(page)).toHaveText(/\d:\d\d$/);
}

/** Goes from the direct room on both devices to a connected call. */
export async function connectDirectCall(caller: Page, callee: Page, t: TFunction) {
  await pressButton(caller, t('calls.actions.call'));
  await pressButton(callee, t('calls.actions.answer'));
  await Promise.all([caller, callee].map(waitForDuration));
}

/** Waits until `page` receives audio from exactly `peerCount` peers. */
export function waitForAudio(page: Page, peerCount: number) {
  const countAudiblePeers = async () =>
    (await measureReceivedEnergy(page)).filter(energy => energy > AUDIBLE_ENERGY).length;
  return expect.poll(countAudiblePeers, { timeout: 30_000 }).toBe(peerCount);
}

export async function getUserStatus({ client }: ApiSession) {
  return (await getResponseData(client.GET('/me'))).status;
}
