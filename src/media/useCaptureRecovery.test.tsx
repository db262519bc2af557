import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';
import { RootNavigator } from '../navigation/RootNavigator';

/** Opens the room's camera and never returns from it. */
async function renderOpenCamera() {
  const app = await renderRoom();
  const capture = jest.spyOn(app.nativeModules.mediaPicker, 'capture');
  capture.mockReturnValue(new Promise(() => {}));
  await pressButton('Take a photo');
  await waitFor(() => expect(capture).toHaveBeenCalled());
  return app;
}

function remountApp() {
  return act(async () => screen.rerender(<RootNavigator key="relaunched" />));
}

test('a photo taken while the system ended the app opens in its room’s preview', async () => {
  const { files, mediaPicker } = (await renderOpenCamera()).nativeModules;
  const source = files.createSource('camera.jpg', 'image/jpeg', 'pixels');
  mediaPicker.interruptedCapture = [{ ...source, kind: 'image' }];

  await remountApp();

  expect(await screen.findByText('Send to Tower B')).toBeVisible();
});

test('an interrupted capture without a photo leaves no draft', async () => {
  const { services } = await renderOpenCamera();

  await remountApp();

  await waitFor(() => expect(services.store.getState().drafts).toEqual({}));
});

test('a cancelled camera leaves no draft', async () => {
  const { services, nativeModules } = await renderRoom();
  const capture = jest.spyOn(nativeModules.mediaPicker, 'capture');

  await pressButton('Take a photo');
  await waitFor(() => expect(capture).toHaveBeenCalled());

  await waitFor(() => expect(services.store.getState().drafts).toEqual({}));
});
