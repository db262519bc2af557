import { getQueuedIcons, getVisibleText, goBack, openRoom } from './flows/chat';
import { ROOM_NAME, test } from './flows/mediaRoom';
import { getHeading, pressButton } from './flows/signUp';
import {
  advanceRecordingClock,
  getPlayButton,
  holdRecordButton,
  postVoice,
  seekToFraction,
  slideToCancel,
  startRecording,
} from './flows/voice';
import {
  accounts,
  expect,
  getPlaybacks,
  getResponseData,
  isMicrophoneLive,
  readTestVoice,
  type ApiSession,
} from './support';

async function listVoices(session: ApiSession, roomId: string) {
  return (await session.listMessages(roomId)).flatMap(message => message.voice ?? []);
}

test('a recording reaches the other user, who seeks and speeds it up', async ({
  room: { page, peer, roomId },
  openApp,
  t,
}) => {
  await startRecording(page, t, 4);
  await pressButton(page, t('voice.recorder.send'));
  const peerPage = await openApp({ account: accounts[1] });
  await expect(peerPage.getByText(t('voice.label'))).toBeVisible();
  await openRoom(peerPage, ROOM_NAME);

  await getPlayButton(peerPage, t).click();
  await pressButton(peerPage, t('voice.pause'));
  await seekToFraction(peerPage, 0.75);
  await pressButton(peerPage, t('voice.speed', { speed: 1 }));
  await pressButton(peerPage, t('voice.speed', { speed: 1.5 }));

  await expect.poll(() => getPlaybacks(peerPage)).toMatchObject([{ speed: 2, isPaused: true }]);
  const [voice] = await listVoices(peer, roomId);
  const [playback] = await getPlaybacks(peerPage);
  expect(playback!.positionMs / voice!.durationMs).toBeCloseTo(0.75, 1);
});

test('releasing the held button sends', async ({ room: { page, peer, roomId }, t }) => {
  await holdRecordButton(page, t);
  await page.mouse.up();
  await expect.poll(() => listVoices(peer, roomId)).toHaveLength(1);
  await expect.poll(() => isMicrophoneLive(page)).toBe(false);
});

test('sliding the held button left cancels', async ({ room: { page, peer, roomId }, t }) => {
  await holdRecordButton(page, t);
  await slideToCancel(page, t);
  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('voice.recorder.start') })).toBeVisible();
  await expect.poll(() => isMicrophoneLive(page)).toBe(false);
  expect(await listVoices(peer, roomId)).toEqual([]);
});

test('a deleted recording is not sent', async ({ room: { page, peer, roomId }, t }) => {
  await startRecording(page, t);
  await pressButton(page, t('voice.recorder.discard'));
  await expect.poll(() => isMicrophoneLive(page)).toBe(false);
  expect(await listVoices(peer, roomId)).toEqual([]);
});

test('a recording stopped by the limit can be sent', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await startRecording(page, t);
  await advanceRecordingClock(page, 300_000);
  await expect(getVisibleText(page, t('voice.recorder.limitReached'))).toBeVisible();
  await pressButton(page, t('voice.recorder.send'));
  await expect.poll(() => listVoices(peer, roomId)).toHaveLength(1);
});

test('leaving the room asks before a recording is lost', async ({ room: { page }, t }) => {
  await startRecording(page, t);
  await goBack(page, t);
  await pressButton(page, t('common.discard'));
  await expect.poll(() => isMicrophoneLive(page)).toBe(false);
});

test('a recording made offline plays while queued and is sent on reconnect', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await page.setAirplaneMode(true);
  await startRecording(page, t, 2);
  await pressButton(page, t('voice.recorder.send'));
  await expect(getQueuedIcons(page, t)).toBeVisible();
  await getPlayButton(page, t).click();
  await expect.poll(async () => (await getPlaybacks(page))[0]?.positionMs).toBeGreaterThan(0);

  await page.setAirplaneMode(false);

  await expect.poll(() => listVoices(peer, roomId)).toHaveLength(1);
});

test('an AAC recording from a phone plays', async ({ room: { page, peer, roomId }, server, t }) => {
  await postVoice(server, peer, { roomId, file: await readTestVoice() });
  await getPlayButton(page, t).click();
  await expect(getVisibleText(page, '0:01 / 0:03')).toBeVisible();
});

test('deleting a message stops its playback', async ({
  room: { page, peer, roomId },
  server,
  t,
}) => {
  const { id: messageId } = await postVoice(server, peer, { roomId, file: await readTestVoice() });
  await getPlayButton(page, t).click();
  await expect(page.getByRole('slider')).toBeVisible();

  await getResponseData(
    peer.client.DELETE('/messages/{messageId}', {
      params: { path: { messageId } },
    })
  );

  await expect(getVisibleText(page, t('chat.message.deleted'))).toBeVisible();
  await expect
    .poll(async () => (await getPlaybacks(page)).filter(item => !item.isPaused || item.hasEnded))
    .toEqual([]);
});

test('a blocked microphone is explained', async ({ room: { page }, t }) => {
  await page.device.setPermission('microphone', 'blocked');
  await pressButton(page, t('voice.recorder.start'));
  await expect(getHeading(page, t('media.permission.microphone.title'))).toBeVisible();
});
