import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  callSessions,
  createGroupSession,
  createParticipant,
} from '../../dev/testing/callFixtures';
import { createApiError } from '../../dev/testing/fixtures';
import { pressButton, renderChatApp, renderRoom } from '../../dev/testing/renderChatApp';
import type { CallSession } from '../api/types';

async function startGroupCall(getSession: () => CallSession | Promise<CallSession>) {
  const app = await renderRoom({
    routes: {
      'EMIT call:invite': getSession,
      'EMIT call:signal': () => undefined,
      'EMIT call:end': () => undefined,
    },
  });
  await pressButton('Start a group call');
  return app;
}

it('opens over the chat list for an incoming call', async () => {
  const app = await renderChatApp();
  await screen.findByRole('heading', { name: 'Chats' });
  await act(async () => app.backend.emitEvent('call:invite', callSessions.incoming));
  expect(await screen.findByRole('heading', { name: 'Lek' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
});

it("labels a participant with the link's state and the muted microphone", async () => {
  const participants = [createParticipant('u2', { muted: true }), createParticipant('me')];
  await startGroupCall(() => createGroupSession(['u2', 'me'], { participants }));
  expect(await screen.findByLabelText('Lek, Connecting…, Muted')).toBeOnTheScreen();
});

it('switches the audio to the speaker', async () => {
  const app = await startGroupCall(() => createGroupSession(['me']));
  fireEvent.press(await screen.findByRole('switch', { name: 'Speaker' }));
  expect(app.nativeModules.callAudio.state.routes?.selected).toBe('speaker');
});

it('explains a full call', async () => {
  await startGroupCall(() => Promise.reject(createApiError('call_full')));
  expect(await screen.findByText('Call is full')).toBeOnTheScreen();
});

it('keeps the microphone open when it is minimised', async () => {
  const app = await startGroupCall(() => createGroupSession(['me']));
  await screen.findByText(/^1 in call/);
  await pressButton('Minimise call');
  expect(await screen.findByRole('button', { name: /^Return to call/ })).toBeOnTheScreen();
  expect(app.nativeModules.webRtc.isMicrophoneOpen).toBe(true);
});
