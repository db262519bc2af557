import { act, screen } from '@testing-library/react-native';

import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';
import { flushUpdates } from '../../dev/testing/renderWithApp';
import { createChecklistItem } from '../../dev/testing/workFixtures';

jest.useFakeTimers();

/** Opens the camera for "Item 1", offline so that a tick stays in the outbox. */
async function openCamera(capture: () => Promise<never[]>) {
  const app = await renderRoom({ checklists: { r1: [createChecklistItem()] } });
  const { mediaPicker, files } = app.nativeModules;
  mediaPicker.capture = capture;
  await pressButton('Chat info');
  await pressButton(/^Checklist/);
  await pressButton('Options for Item 1');
  await app.setOnline(false);
  await pressButton('Take a photo');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const photo = files.createSource('camera.jpg', 'image/jpeg', 'pixels');
  mediaPicker.interruptedCapture = [{ ...photo, kind: 'image' }];
  return app;
}

async function reopenChecklist() {
  await pressButton('Back');
  await pressButton(/^Checklist/);
  await flushUpdates();
}

test('the photo of a capture that never returned ticks its item', async () => {
  const { services } = await openCamera(() => new Promise(() => {}));

  await reopenChecklist();

  expect(await screen.findByRole('checkbox', { name: /^Item 1/, checked: true })).toBeVisible();
  expect(services.store.getState().outbox).toMatchObject([{ files: [{ name: 'camera.jpg' }] }]);
});

test('a cancelled capture does not take the interrupted photo of another screen', async () => {
  const { nativeModules } = await openCamera(async () => []);

  await reopenChecklist();

  expect(nativeModules.mediaPicker.interruptedCapture).toHaveLength(1);
});
