import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pressButton } from '../../dev/testing/renderChatApp';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { DeliveryNotice } from './DeliveryNotice';

const OFFER_TITLE = 'Get messages on time';

/** The exemption is missing when the app next returns to the foreground. */
async function renderBatteryOffer() {
  const app = await renderWithApp(<DeliveryNotice />);
  app.nativeModules.permissions.statuses.background = 'denied';
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  return app;
}

test('the battery offer leaves once the exemption is granted', async () => {
  const { nativeModules } = await renderBatteryOffer();

  await pressButton('Allow');

  await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
  expect(nativeModules.permissions.statuses.background).toBe('granted');
});

test('Not now dismisses the battery offer without asking the system', async () => {
  const { nativeModules } = await renderBatteryOffer();

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
  expect(nativeModules.permissions.statuses.background).toBe('denied');
});
