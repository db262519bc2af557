import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton, renderChatApp } from '../../dev/testing/renderChatApp';

jest.useFakeTimers();

test('Android Back on the code step returns to the typed number', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderChatApp({ routes: { 'POST /me/phone': () => ({ phone: '+66899990000' }) } });
  const [, pressHardwareBack] = addBackListener.mock.calls[0] ?? [];
  await pressButton('Settings');
  await pressButton('Change number');
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '0899990000');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Send code');
  await screen.findByText('Enter the code');

  act(() => void pressHardwareBack?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(/0000$/);
});
