import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/renderChatApp';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { DeliveryNotice } from './DeliveryNotice';

const OFFER_TITLE = 'Get messages on time';

async function renderBatteryOffer() {
  const app = await renderWithApp(<></>);
  app.nativeModules.permissions.statuses.background = 'denied';
  screen.rerender(<DeliveryNotice />);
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
