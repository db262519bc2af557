import {
  getChatRow,
  getComposer,
  getQueuedIcons,
  getVisibleText,
  goBack,
  openRoom,
  sendNumberedMessages,
} from '../flows/chat';
import { createCrew, CREW_NAME } from '../flows/messages';
import { accounts, expect, test as base, type AppPage } from '../support';
import { measureClickToText, reportMedian, throttleCpu } from './latency';

const REPEAT_COUNT = 7;
const MESSAGES_PER_SENDER = 30;
const MAX_OPEN_LATENCY_MS = 300;
const MAX_SEND_LATENCY_MS = 100;
/** Lets the work of one repeat end before the next one starts. */
const IDLE_DURATION_MS = 1000;
const LAST_TEXT = 'Pour starts at 14:00';

const test = base.extend<{ roomPage: AppPage }>({
  /** A throttled device that displays the end of a group room without unread messages. */
  roomPage: async ({ openApp, api, t }, use) => {
    const { roomId, sessions } = await createCrew(api, accounts[0], accounts[1]);
    await sendNumberedMessages(sessions[1], roomId, MESSAGES_PER_SENDER);
    await sendNumberedMessages(sessions[0], roomId, MESSAGES_PER_SENDER);
    await sessions[0].sendMessage(roomId, LAST_TEXT);
    const page = await openApp({ account: accounts[0] });
    await openRoom(page, CREW_NAME);
    await page.getByRole('button', { name: t('chat.room.jumpToLatest') }).click();
    await expect(getVisibleText(page, LAST_TEXT)).toBeInViewport();
    await throttleCpu(page);
    await use(page);
  },
});

test('a cached room opens in under 300 ms', async ({ roomPage: page, t }) => {
  const latenciesMs: number[] = [];
  for (let index = 0; index < REPEAT_COUNT; index++) {
    await goBack(page, t);
    await page.waitForTimeout(IDLE_DURATION_MS);
    latenciesMs.push(await measureClickToText(getChatRow(page, CREW_NAME), LAST_TEXT));
  }

  expect(reportMedian('Open a cached room', latenciesMs)).toBeLessThan(MAX_OPEN_LATENCY_MS);
});

test('a sent message shows in under 100 ms', async ({ roomPage: page, t }) => {
  const sendButton = page.getByRole('button', { name: t('chat.composer.send'), exact: true });
  const latenciesMs: number[] = [];
  for (let index = 0; index < REPEAT_COUNT; index++) {
    const text = `Truck ${index} is at the gate`;
    await getComposer(page, t).fill(text);
    await page.waitForTimeout(IDLE_DURATION_MS);
    latenciesMs.push(await measureClickToText(sendButton, text));
    await expect(getQueuedIcons(page, t)).toBeHidden();
  }

  expect(reportMedian('Show a sent message', latenciesMs)).toBeLessThan(MAX_SEND_LATENCY_MS);
});
