import {
  calleeAccount,
  callerAccount,
  connectDirectCall,
  getCallBar,
  getCallStatus,
  getMuteSwitch,
  getUserStatus,
  GROUP_NAME,
  RING_TIMEOUT_SECONDS,
  SILENT_ENERGY,
  test,
  waitForAudio,
  waitForDuration,
} from './flows/calls';
import { getComposer, getVisibleText, goBack, openRoom, openTab, sendMessage } from './flows/chat';
import { createCrew, CREW_NAME, getProgressButton, postMessage } from './flows/messages';
import { confirmBlock, longPress, openSetting } from './flows/safety';
import { getHeading, pressButton } from './flows/signUp';
import {
  accounts,
  expect,
  getResponseData,
  isMicrophoneLive,
  measureReceivedEnergy,
} from './support';

test.describe('a direct call', () => {
  test('carries audio both ways, and releases both microphones at its end', async ({
    direct: { caller },
    callee,
    t,
  }) => {
    await connectDirectCall(caller, callee, t);
    await Promise.all([caller, callee].map(page => waitForAudio(page, 1)));

    await pressButton(caller, t('calls.actions.end'));
    for (const page of [caller, callee]) {
      await expect.poll(() => isMicrophoneLive(page)).toBe(false);
      await expect(getComposer(page, t)).toBeVisible();
      await expect(getVisibleText(page, t('calls.voiceCall'))).toBeVisible();
    }
  });

  test('is silent while the speaker is muted', async ({ direct: { caller }, callee, t }) => {
    await connectDirectCall(caller, callee, t);
    await waitForAudio(callee, 1);

    await getMuteSwitch(caller, t).click();
    const notice = t('calls.status.userMuted', { name: callerAccount.displayName });
    await expect(getVisibleText(callee, notice)).toBeVisible();
    await expect
      .poll(async () => (await measureReceivedEnergy(callee))[0])
      .toBeLessThan(SILENT_ENERGY);

    await getMuteSwitch(caller, t).click();
    await waitForAudio(callee, 1);
  });

  test('is not covered by an open sheet', async ({ direct: { caller }, callee, t }) => {
    await longPress(callee, getVisibleText(callee, 'The pump truck is at gate 2'));

    await pressButton(caller, t('calls.actions.call'));

    await expect(getCallStatus(callee)).toHaveText(t('calls.status.incoming'));
    await expect(callee.getByRole('dialog')).toBeHidden();
  });

  test('hides an open dialog until the call is declined', async ({
    direct: { caller },
    callee,
    t,
  }) => {
    await goBack(callee, t);
    await openSetting(callee, t, t('auth.signOut.action'));
    await expect(getHeading(callee, t('auth.signOut.title'))).toBeVisible();

    await pressButton(caller, t('calls.actions.call'));
    await pressButton(callee, t('calls.actions.decline'));

    await expect(getCallStatus(callee)).toBeHidden();
    await expect(getHeading(callee, t('auth.signOut.title'))).toBeVisible();
  });

  test('continues in a bar while the user chats', async ({ direct: { caller }, callee, t }) => {
    await connectDirectCall(caller, callee, t);
    await pressButton(caller, t('calls.actions.minimize'));
    await sendMessage(caller, t, 'Grid line C4');
    await expect(getVisibleText(caller, 'Grid line C4')).toBeVisible();
    await waitForAudio(caller, 1);

    await getCallBar(caller, t).click();
    await waitForDuration(caller);
  });

  test('stops ringing when it is declined', async ({ direct: { caller }, callee, t }) => {
    await pressButton(caller, t('calls.actions.call'));
    await expect.poll(callee.device.getCallAudio).toMatchObject({ isRingtonePlaying: true });
    await pressButton(callee, t('calls.actions.decline'));

    await expect(getCallStatus(caller)).toHaveText(t('calls.outcomes.declined.title'));
    await expect(getVisibleText(callee, t('calls.lines.declined'))).toBeVisible();
    await expect.poll(callee.device.getCallAudio).toMatchObject({ isRingtonePlaying: false });
  });

  test('is missed after the ring timeout', async ({ direct: { caller }, callee, server, t }) => {
    await pressButton(caller, t('calls.actions.call'));
    await expect(getCallStatus(callee)).toHaveText(t('calls.status.incoming'));
    await server.advanceClock(RING_TIMEOUT_SECONDS + 1);

    await expect(getCallStatus(caller)).toHaveText(t('calls.outcomes.missed.title'));
    await expect(getVisibleText(callee, t('calls.lines.missed'))).toBeVisible();
  });

  test('is busy for a user in another call', async ({ direct, joinWithoutAudio, t }) => {
    const group = await direct.calleeSession.createGroup(GROUP_NAME, [direct.callerSession]);
    await joinWithoutAudio(direct.calleeSession, group.id);
    await pressButton(direct.caller, t('calls.actions.call'));

    await expect(getCallStatus(direct.caller)).toHaveText(t('calls.outcomes.busy.title'));
    await expect.poll(() => isMicrophoneLive(direct.caller)).toBe(false);
  });

  test('is answered from its notification', async ({ direct: { caller }, callee, t }) => {
    await callee.device.setForeground(false);
    await pressButton(caller, t('calls.actions.call'));
    await expect
      .poll(callee.device.getCallAudio)
      .toMatchObject({ incomingCall: { title: callerAccount.displayName } });

    await callee.device.respondToCall('answer');
    await callee.device.setForeground(true);
    await waitForAudio(caller, 1);
  });

  test('sets on_call and then restores the picked status', async ({ direct, callee, t }) => {
    const { caller, callerSession } = direct;
    await getResponseData(callerSession.client.PATCH('/me', { body: { status: 'busy' } }));
    await connectDirectCall(caller, callee, t);
    await pressButton(callee, t('calls.actions.minimize'));
    await expect(getVisibleText(callee, t('status.options.on_call'))).toBeVisible();

    await pressButton(callee, t('calls.actions.endCall'));
    await expect(getVisibleText(callee, t('status.options.busy'))).toBeVisible();
    await expect.poll(() => getUserStatus(callerSession)).toBe('busy');
  });

  test('restarts ICE after a loss of network', async ({ direct: { caller }, callee, t }) => {
    const getIceUsername = () =>
      caller.evaluate(
        () => window.observedMedia.connections[0]?.localDescription?.sdp.match(/ufrag:(\S+)/)?.[1]
      );
    await connectDirectCall(caller, callee, t);
    const initialUsername = await getIceUsername();

    await caller.setAirplaneMode(true);
    await expect(getCallStatus(caller)).toHaveText(t('calls.status.reconnecting'));
    await caller.setAirplaneMode(false);

    await waitForDuration(caller);
    await expect.poll(getIceUsername).not.toBe(initialUsername);
    await Promise.all([caller, callee].map(page => waitForAudio(page, 1)));
  });

  test('survives a restart of the server', async ({ direct: { caller }, callee, server, t }) => {
    await connectDirectCall(caller, callee, t);
    await server.kill();
    await expect(getCallStatus(caller)).toHaveText(t('calls.status.reconnecting'));
    await server.start();
    await Promise.all([caller, callee].map(waitForDuration));

    await pressButton(caller, t('calls.actions.end'));
    await expect.poll(() => isMicrophoneLive(callee)).toBe(false);
  });

  test('ends when one user blocks the other', async ({ direct: { caller }, callee, t }) => {
    await connectDirectCall(caller, callee, t);
    await pressButton(callee, t('safety.blockOrReport'));
    await confirmBlock(callee, t, callerAccount.displayName);
    for (const page of [caller, callee]) {
      await expect.poll(() => isMicrophoneLive(page)).toBe(false);
    }
  });

  test('offers the settings when the microphone is denied', async ({ direct: { caller }, t }) => {
    await caller.device.setPermission('microphone', 'blocked');
    await pressButton(caller, t('calls.actions.call'));
    await pressButton(caller, t('calls.actions.openSettings'));
    await expect.poll(caller.device.getOpenedSettings).toEqual(['microphone']);
  });

  test('starts from a profile sheet', async ({ direct: { caller }, openApp, t }) => {
    const contact = await openApp({ account: accounts[5] });
    await goBack(caller, t);
    await openTab(caller, t('common.tabs.contacts'));
    await caller.getByRole('button', { name: accounts[5].displayName }).click();
    await pressButton(caller, t('calls.actions.call'));
    await expect(getCallStatus(contact)).toHaveText(t('calls.status.incoming'));
  });

  test('starts from the people who have not confirmed', async ({ api, openApp, t }) => {
    const { roomId, sessions } = await createCrew(api, callerAccount, calleeAccount);
    await postMessage(sessions[0], roomId, { text: 'Lift at 14:00', important: true });
    const caller = await openApp({ account: callerAccount });
    const callee = await openApp({ account: calleeAccount });
    await openRoom(caller, CREW_NAME);
    await getProgressButton(caller, t, 0, 1).click();
    await pressButton(caller, t('calls.actions.callUser', { name: calleeAccount.displayName }));
    await expect(getCallStatus(callee)).toHaveText(t('calls.status.incoming'));
  });
});

test.describe('a group call', () => {
  test('rings no one, and posts a card that shows who is in', async ({ api, openApp, t }) => {
    await createCrew(api, callerAccount, calleeAccount);
    const starter = await openApp({ account: callerAccount });
    const member = await openApp({ account: calleeAccount });
    await Promise.all([starter, member].map(page => openRoom(page, CREW_NAME)));
    await pressButton(starter, t('calls.actions.startGroupCall'));

    await expect(getVisibleText(member, t('calls.participantCount', { total: 1 }))).toBeVisible();
    await expect(getCallStatus(member)).toBeHidden();
    expect(await member.device.getCallAudio()).toMatchObject({
      isRingtonePlaying: false,
      incomingCall: null,
    });
  });

  test('carries audio between three people, and goes on when one leaves', async ({
    api,
    openApp,
    t,
  }) => {
    const crew = [accounts[0], accounts[1], accounts[2]] as const;
    await createCrew(api, ...crew);
    const pages = await Promise.all(crew.map(account => openApp({ account })));
    const [starter, ...members] = pages;
    await Promise.all(pages.map(page => openRoom(page, CREW_NAME)));
    await pressButton(starter!, t('calls.actions.startGroupCall'));
    await Promise.all(members.map(page => pressButton(page, t('calls.actions.join'))));
    await Promise.all(pages.map(page => waitForAudio(page, 2)));

    await pressButton(starter!, t('calls.actions.leave'));
    await expect.poll(() => isMicrophoneLive(starter!)).toBe(false);
    await Promise.all(members.map(page => waitForAudio(page, 1)));
  });

  test('releases the microphone of a removed member', async ({ api, openApp, t }) => {
    const { roomId, sessions } = await createCrew(api, callerAccount, calleeAccount);
    const member = await openApp({ account: calleeAccount });
    await openRoom(member, CREW_NAME);
    await pressButton(member, t('calls.actions.startGroupCall'));
    await waitForDuration(member);

    const path = { roomId, userId: sessions[1].user.id };
    await sessions[0].client.DELETE('/rooms/{roomId}/members/{userId}', { params: { path } });
    await expect.poll(() => isMicrophoneLive(member)).toBe(false);
  });
});
