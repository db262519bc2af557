import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getChatRow, getVisibleText, goBack, openRoom, sendNumberedMessages } from './flows/chat';
import { ROOM_NAME, test } from './flows/mediaRoom';
import { getHeading, pressButton } from './flows/signUp';
import {
  DAILY_SUMMARY_LIMIT,
  openSummary,
  postSummaries,
  stubUnconfiguredSummaries,
} from './flows/summary';
import { expect } from './support';

const SUMMARY_EXCERPT = 'The crane lifts at 14:00';

function getRemainingCount(page: Page, t: TFunction, count: number) {
  return getVisibleText(page, t('summary.remaining', { count }));
}

test.use({ allowedError: /status of 50[234]/ });

test.beforeEach(async ({ room: { page, peer, roomId } }) => {
  await peer.sendMessage(roomId, 'Crane at 14:00');
  await expect(getVisibleText(page, 'Crane at 14:00')).toBeVisible();
});

test('"since my last read" covers what was unread when the room was opened', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await goBack(page, t);
  await sendNumberedMessages(peer, roomId, 3);
  await expect(getChatRow(page, ROOM_NAME)).toContainText('Load 3');
  const readReceipt = page.waitForResponse(response => response.url().endsWith('/read-marker'));
  await openRoom(page, ROOM_NAME);
  await readReceipt;

  await openSummary(page, t);
  await expect(
    page.getByRole('radio', { name: t('summary.unreadCount', { count: 3 }) })
  ).toBeChecked();
  await pressButton(page, t('summary.generate'));
  await expect(page.getByText(`${t('summary.messageCount', { count: 3 })} ·`)).toBeVisible();
});

test('the chosen range is requested', async ({ room: { page }, t }) => {
  await openSummary(page, t);
  await page.getByRole('radio', { name: t('summary.ranges.last_500') }).click();
  const request = page.waitForRequest(
    sent => sent.method() === 'POST' && sent.url().endsWith('/summary')
  );
  await pressButton(page, t('summary.generate'));
  expect((await request).postDataJSON()).toMatchObject({ range: 'last_500' });
});

test('a slow summary shows a spinner and then its text', async ({ room: { page }, server, t }) => {
  await server.setSummarizerMode('slow');
  await openSummary(page, t);
  await pressButton(page, t('summary.generate'));
  await expect(page.getByRole('progressbar', { name: t('summary.pending.title') })).toBeVisible();
  await expect(page.getByText(SUMMARY_EXCERPT)).toBeVisible({ timeout: 20_000 });
});

test('the latest summary can be copied', async ({ room: { page, owner, roomId }, t }) => {
  await postSummaries(owner, roomId, 1);
  await openSummary(page, t);
  await pressButton(page, t('summary.copy'));
  await expect.poll(() => page.device.getClipboardText()).toContain(SUMMARY_EXCERPT);
});

for (const [mode, code] of [
  ['failing', 'summary_failed'],
  ['timeout', 'summary_timeout'],
] as const) {
  test(`Regenerate recovers from ${code}, which uses no quota`, async ({
    room: { page },
    server,
    t,
  }) => {
    await server.setSummarizerMode(mode);
    await openSummary(page, t);
    await pressButton(page, t('summary.generate'));
    await expect(page.getByRole('alert')).toHaveText(t(`errors.codes.${code}`));

    await server.setSummarizerMode('working');
    await pressButton(page, t('summary.regenerate'));
    await expect(page.getByText(SUMMARY_EXCERPT)).toBeVisible();
    await expect(getRemainingCount(page, t, DAILY_SUMMARY_LIMIT - 1)).toBeVisible();
  });
}

test('the last summary of the quota disables Regenerate and names the delay', async ({
  room: { page, owner, roomId },
  t,
}) => {
  await postSummaries(owner, roomId, DAILY_SUMMARY_LIMIT - 1);
  await openSummary(page, t);
  await pressButton(page, t('summary.regenerate'));
  await expect(page.getByRole('alert')).toContainText(t('summary.nextInHours', { count: 24 }));
  await expect(page.getByRole('button', { name: t('summary.regenerate') })).toBeDisabled();
});

test('the offline state gives way to the form on reconnect', async ({ room: { page }, t }) => {
  await page.setAirplaneMode(true);
  await openSummary(page, t);
  await expect(getHeading(page, t('summary.offline.title'))).toBeVisible();
  await page.setAirplaneMode(false);
  await expect(getRemainingCount(page, t, DAILY_SUMMARY_LIMIT)).toBeVisible();
});

test('a server without a summarizer says so', async ({ room: { page }, t }) => {
  await stubUnconfiguredSummaries(page);
  await openSummary(page, t);
  await expect(getHeading(page, t('summary.notConfigured.title'))).toBeVisible();
});
