import { act, screen } from '@testing-library/react-native';

import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';
import { callOpened, callUpdated } from '../calls/callSlice';
import { MAX_RECORDING_MS } from './recordingSession';

/** Minimized, so that the call screen does not cover the room. */
async function startCall({ services: { store } }: Awaited<ReturnType<typeof renderRoom>>) {
  await act(async () => {
    store.dispatch(callOpened({ phase: 'active', roomId: 'r1', callId: 'c1' }));
    store.dispatch(callUpdated({ isMinimized: true }));
  });
}

async function renderRecording(elapsedMs: number) {
  const app = await renderRoom();
  await pressButton('Record a voice message');
  await screen.findByRole('button', { name: 'Stop recording' });
  await act(async () => app.nativeModules.voiceRecorder.emitProgress({ elapsedMs, level: 0.6 }));
  return app;
}

test('the last seconds are counted down', async () => {
  await renderRecording(MAX_RECORDING_MS - 10_000);

  expect(screen.getByText('10 seconds left')).toBeVisible();
});

test('the limit stops the recording and keeps it', async () => {
  const app = await renderRecording(MAX_RECORDING_MS + 1500);

  expect(await screen.findByRole('button', { name: 'Play voice message, 5:00' })).toBeVisible();
  expect(app.nativeModules.voiceRecorder.isRecording).toBe(false);
});

test('a call stops the recording and keeps it', async () => {
  const app = await renderRecording(4000);

  await startCall(app);

  expect(app.nativeModules.voiceRecorder.isRecording).toBe(false);
  expect(await screen.findByText(/^Recording was interrupted/)).toBeOnTheScreen();
});

test('recording does not start during a call', async () => {
  const app = await renderRoom();
  await startCall(app);

  await pressButton('Record a voice message');

  expect(await screen.findByText(/when your call ends/)).toBeOnTheScreen();
  expect(app.nativeModules.voiceRecorder.isRecording).toBe(false);
});

test('an empty recording is explained', async () => {
  await renderRecording(0);

  await pressButton('Send voice message');

  expect(await screen.findByText(/^That was too short/)).toBeOnTheScreen();
});

test('an unavailable microphone is explained', async () => {
  const app = await renderRoom();
  app.nativeModules.voiceRecorder.isBroken = true;

  await pressButton('Record a voice message');

  expect(await screen.findByText(/^Couldn’t use the microphone/)).toBeOnTheScreen();
});
