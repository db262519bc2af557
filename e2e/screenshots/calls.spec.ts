import type { Page } from '@playwright/test';

import { DISCONNECTION_TIMEOUT_MS } from '../../src/calls/connectionWatcher';
import {
  calleeAccount,
  callerAccount,
  getCallStatus,
  getMuteSwitch,
  GROUP_NAME,
  RING_TIMEOUT_SECONDS,
  test,
  waitForDuration,
} from '../flows/calls';
import { getVisibleText, goBack, openRoom, openTab } from '../flows/chat';
import { blockUser } from '../flows/safety';
import { getHeading, newAccount, pressButton, signUp } from '../flows/signUp';
import { accounts, expect, getResponseData } from '../support';
import { captureBothSizes, captureLargeText } from '../support/screenshots';

function waitForStatus(page: Page, text: string) {
  return expect(getCallStatus(page)).toHaveText(text);
}

test('a direct call', async ({ direct: { caller }, callee, capture, t }) => {
  await pressButton(caller, t('calls.actions.call'));
  await waitForStatus(callee, t('calls.status.incoming'));
  await capture(caller, 'call-outgoing');
  await captureBothSizes(capture, callee, 'call-incoming');

  await pressButton(callee, t('calls.actions.answer'));
  await getMuteSwitch(callee, t).click();
  await callee.getByRole('switch', { name: t('calls.routes.speaker') }).click();
  await waitForDuration(callee);
  await capture(callee, 'call-active');
  await captureBothSizes(capture, caller, 'call-peer-muted');

  await caller.device.setAudioRoutes({
    available: ['earpiece', 'speaker', 'bluetooth'],
    selected: 'bluetooth',
  });
  await pressButton(caller, t('calls.routes.bluetooth'));
  await capture(caller, 'call-output');
  await caller.getByRole('radio', { name: t('calls.routes.speaker') }).click();

  await pressButton(callee, t('calls.actions.minimize'));
  await captureBothSizes(capture, callee, 'call-bar');
  await captureLargeText(capture, callee, 'call-bar');
  await goBack(callee, t);
  await openTab(callee, t('common.tabs.settings'));
  await capture(callee, 'call-status-picker');

  await caller.clock.install();
  await caller.setAirplaneMode(true);
  await waitForStatus(caller, t('calls.status.reconnecting'));
  await capture(caller, 'call-reconnecting');
  await caller.clock.fastForward(DISCONNECTION_TIMEOUT_MS);
  await waitForStatus(caller, t('calls.outcomes.connection_failed.title'));
  await capture(caller, 'call-failed');

  await pressButton(caller, t('calls.actions.callAgain'));
  await waitForStatus(caller, t('calls.outcomes.network_unavailable.title'));
  await capture(caller, 'call-offline');
});

test('calls that do not connect', async ({
  direct: { caller, callerSession, calleeSession },
  callee,
  joinWithoutAudio,
  server,
  capture,
  t,
}) => {
  await pressButton(caller, t('calls.actions.call'));
  await pressButton(callee, t('calls.actions.answer'));
  await waitForDuration(callee);
  await pressButton(callee, t('calls.actions.end'));
  await waitForStatus(caller, t('calls.outcomes.ended.title'));
  await capture(caller, 'call-ended');

  await pressButton(caller, t('calls.actions.call'));
  await callee.device.setPermission('microphone', 'blocked');
  await pressButton(callee, t('calls.actions.answer'));
  await captureBothSizes(capture, callee, 'call-incoming-microphone-denied');
  await pressButton(callee, t('calls.actions.decline'));
  await waitForStatus(caller, t('calls.outcomes.declined.title'));
  await capture(caller, 'call-declined');

  await pressButton(caller, t('calls.actions.callAgain'));
  await waitForStatus(callee, t('calls.status.incoming'));
  await server.advanceClock(RING_TIMEOUT_SECONDS + 1);
  await waitForStatus(caller, t('calls.outcomes.missed.title'));
  await capture(caller, 'call-no-answer');

  const group = await calleeSession.createGroup(GROUP_NAME, [callerSession]);
  const socket = await joinWithoutAudio(calleeSession, group.id);
  await pressButton(caller, t('calls.actions.callAgain'));
  await waitForStatus(caller, t('calls.outcomes.busy.title'));
  await capture(caller, 'call-busy');
  await captureBothSizes(capture, callee, 'call-lines');
  socket.disconnect();

  await pressButton(callee, t('calls.actions.call'));
  await waitForStatus(callee, t('calls.outcomes.microphone_denied.title'));
  await captureBothSizes(capture, callee, 'call-microphone-denied');
  await captureLargeText(capture, callee, 'call-microphone-denied');

  await blockUser(calleeSession, callerSession);
  await pressButton(caller, t('calls.actions.callAgain'));
  await waitForStatus(caller, t('calls.outcomes.user_unavailable.title'));
  await capture(caller, 'call-blocked');
});

test('a group call', async ({ api, openApp, joinWithoutAudio, server, capture, t }) => {
  const latecomer = await openApp();
  await signUp(latecomer, t, server, newAccount);
  const [admin, ...members] = await Promise.all(accounts.map(account => api.signIn(account)));
  const newMember = await api.signIn(newAccount);
  const path = { userId: newMember.user.id };
  await getResponseData(admin!.client.PUT('/contacts/{userId}', { params: { path } }));
  const room = await admin!.createGroup(GROUP_NAME, [...members, newMember]);
  const audibleAccounts = [callerAccount, accounts[1], calleeAccount];
  const pages = await Promise.all(audibleAccounts.map(account => openApp({ account })));
  await Promise.all([latecomer, ...pages].map(page => openRoom(page, GROUP_NAME)));
  const [starter, mutedMember, speaker] = [pages[0]!, pages[1]!, pages[2]!];

  await pressButton(starter, t('calls.actions.startGroupCall'));
  await waitForDuration(starter);
  await capture(starter, 'call-group-alone');

  await pressButton(mutedMember, t('calls.actions.join'));
  await getMuteSwitch(mutedMember, t).click();
  await pressButton(speaker, t('calls.actions.join'));
  await expect(starter.getByRole('listitem', { name: t('calls.status.speaking') })).toHaveCount(2);
  await captureBothSizes(capture, starter, 'call-group');
  await captureBothSizes(capture, latecomer, 'call-group-card');

  for (const member of members.slice(2)) await joinWithoutAudio(member, room.id);
  await expect(starter.getByRole('listitem')).toHaveCount(accounts.length);
  await captureBothSizes(capture, starter, 'call-group-eight');
  await captureLargeText(capture, starter, 'call-group-eight');
  await pressButton(starter, t('safety.blockOrReport'));
  await capture(starter, 'call-group-safety');

  await pressButton(latecomer, t('calls.actions.join'));
  await waitForStatus(latecomer, t('calls.outcomes.call_full.title'));
  await capture(latecomer, 'call-full');
});

test('a caller with a long Thai name', async ({ direct, callee, capture, t }) => {
  const displayName = 'ประสิทธิ์ชัย กิตติวัฒนโสภณ หัวหน้าช่าง';
  await getResponseData(direct.callerSession.client.PATCH('/me', { body: { displayName } }));
  await expect(getHeading(callee, displayName)).toBeVisible();
  await pressButton(direct.caller, t('calls.actions.call'));
  await waitForStatus(callee, t('calls.status.incoming'));
  await captureLargeText(capture, callee, 'call-incoming');
  await pressButton(callee, t('calls.actions.minimize'));
  await captureLargeText(capture, callee, 'call-bar-incoming');
});

test('an ended group call', async ({ direct, capture, t }) => {
  await direct.callerSession.createGroup(GROUP_NAME, [direct.calleeSession]);
  await goBack(direct.caller, t);
  await openRoom(direct.caller, GROUP_NAME);
  await pressButton(direct.caller, t('calls.actions.startGroupCall'));
  await waitForDuration(direct.caller);
  await pressButton(direct.caller, t('calls.actions.leave'));
  await expect(getVisibleText(direct.caller, t('calls.lines.groupEnded'))).toBeVisible();
  await capture(direct.caller, 'call-group-ended');
});
