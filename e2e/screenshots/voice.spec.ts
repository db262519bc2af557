import { getQueuedIcons, getVisibleText } from '../flows/chat';
import {
  DOWNLOAD_PATTERN,
  failTransfers,
  routeTransfers,
  suspendTransfers,
  UPLOAD_PATTERN,
} from '../flows/media';
import { test } from '../flows/mediaRoom';
import { getHeading, pressButton } from '../flows/signUp';
import {
  advanceRecordingClock,
  getPlayButton,
  holdRecordButton,
  postVoice,
  seekToFraction,
  slideToCancel,
  startRecording,
} from '../flows/voice';
import { expect, readTestVoice } from '../support';
import { captureBothSizes, captureLargeText } from '../support/screenshots';

test.use({ allowedError: /status of 50[07]/ });

test('recording', async ({ room: { page, owner, peer, roomId }, server, capture, t }) => {
  const file = await readTestVoice();
  await postVoice(server, peer, { roomId, file });
  await postVoice(server, owner, { roomId, file, durationMs: 14_000 });
  await getPlayButton(page, t).first().click();
  await pressButton(page, t('voice.pause'));
  await seekToFraction(page, 0.45);
  await pressButton(page, t('voice.speed', { speed: 1 }));
  await captureBothSizes(capture, page, 'voice-playback');
  await captureLargeText(capture, page, 'voice-playback');

  await holdRecordButton(page, t);
  await capture(page, 'voice-hold');
  await slideToCancel(page, t);
  await capture(page, 'voice-hold-cancel');
  await page.mouse.up();

  await startRecording(page, t);
  await captureBothSizes(capture, page, 'voice-recording');
  await advanceRecordingClock(page, 270_000);
  await capture(page, 'voice-countdown');
  await advanceRecordingClock(page, 30_000);
  await expect(getVisibleText(page, t('voice.recorder.limitReached'))).toBeVisible();
  await captureBothSizes(capture, page, 'voice-limit');
  await captureLargeText(capture, page, 'voice-limit');
  await pressButton(page, t('voice.recorder.discard'));

  await page.device.setPermission('microphone', 'blocked');
  await pressButton(page, t('voice.recorder.start'));
  await expect(getHeading(page, t('media.permission.microphone.title'))).toBeVisible();
  await capture(page, 'voice-microphone-denied');
});

test('transfers', async ({ room: { page, peer, roomId }, server, capture, t }) => {
  const resumeDownload = await suspendTransfers(page, DOWNLOAD_PATTERN);
  await postVoice(server, peer, { roomId, file: await readTestVoice() });
  await getPlayButton(page, t).click();
  await capture(page, 'voice-downloading');

  await page.setAirplaneMode(true);
  resumeDownload();
  await startRecording(page, t, 2);
  await pressButton(page, t('voice.recorder.send'));
  await expect(getQueuedIcons(page, t)).toBeVisible();
  await expect(getVisibleText(page, t('media.download.offlineHint'))).toBeVisible();
  await captureBothSizes(capture, page, 'voice-offline');

  await failTransfers(page, DOWNLOAD_PATTERN, 500, 'internal_error');
  await failTransfers(page, UPLOAD_PATTERN, 507, 'storage_full');
  await page.setAirplaneMode(false);
  await expect(page.getByText(t('errors.codes.storage_full'))).toBeVisible();
  await expect(getVisibleText(page, t('media.download.retryHint'))).toBeVisible();
  await capture(page, 'voice-failed');
});

test('failures', async ({ room: { page, peer, roomId }, server, capture, t }) => {
  await routeTransfers(page, DOWNLOAD_PATTERN, route =>
    route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, body: 'unsupported codec' })
  );
  await postVoice(server, peer, { roomId, file: await readTestVoice() });
  await getPlayButton(page, t).click();
  await expect(getVisibleText(page, t('voice.playbackFailed'))).toBeVisible();
  await capture(page, 'voice-unplayable');

  await startRecording(page, t);
  await page.device.setForeground(false);
  await expect(getVisibleText(page, t('voice.recorder.interrupted'))).toBeVisible();
  await page.device.setForeground(true);
  await captureBothSizes(capture, page, 'voice-interrupted');
  await pressButton(page, t('voice.recorder.discard'));

  await page.evaluate(() => {
    OfflineAudioContext.prototype.decodeAudioData = () => Promise.reject(new Error('no samples'));
  });
  await startRecording(page, t);
  await pressButton(page, t('voice.recorder.send'));
  await expect(getVisibleText(page, t('voice.recorder.tooShort'))).toBeVisible();
  await capture(page, 'voice-too-short');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('device in use'));
  });
  await pressButton(page, t('voice.recorder.start'));
  await expect(getVisibleText(page, t('voice.recorder.failed'))).toBeVisible();
  await capture(page, 'voice-microphone-busy');
});

test('during a call', async ({ room: { page }, capture, t }) => {
  await pressButton(page, t('calls.actions.startGroupCall'));
  await pressButton(page, t('calls.actions.minimize'));
  await pressButton(page, t('voice.recorder.start'));
  await expect(getVisibleText(page, t('voice.inCall'))).toBeVisible();
  await capture(page, 'voice-in-call');
});
