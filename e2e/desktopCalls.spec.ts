import { getCallStatus, waitForAudio } from './flows/calls';
import { openRoom } from './flows/chat';
import { revokeOtherDevices, ROOM_NAME, signInComputer, test } from './flows/computer';
import { pressButton } from './flows/signUp';
import { accounts, expect, isMicrophoneLive } from './support';

test('a computer talks with a phone until its session is revoked', async ({
  crew,
  openComputer,
  openApp,
  t,
}) => {
  const computer = await openComputer();
  await signInComputer(computer, t, crew.owner);
  const phone = await openApp({ account: accounts[1] });
  await Promise.all([computer, phone].map(page => openRoom(page, ROOM_NAME)));
  await pressButton(computer, t('calls.actions.startGroupCall'));
  await pressButton(phone, t('calls.actions.join'));
  await Promise.all([computer, phone].map(page => waitForAudio(page, 1)));

  await revokeOtherDevices(crew.owner);
  await expect.poll(() => isMicrophoneLive(computer)).toBe(false);
  await expect(getCallStatus(phone)).toContainText(t('calls.participantCount', { total: 1 }));
});
