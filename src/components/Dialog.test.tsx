import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { KeyboardEvents, type KeyboardEventData } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';

import { renderWithApp } from '../../dev/testing/renderWithApp';
import { Dialog } from './Dialog';

jest.useFakeTimers();

function emitKeyboardEvent(eventName: string, height: number) {
  const { calls } = jest.mocked(KeyboardEvents.addListener).mock;
  for (const [, listener] of calls.filter(([name]) => name === eventName)) {
    act(() => listener({ height } as KeyboardEventData));
  }
}

test('a dialog leaves the height of the keyboard free', async () => {
  await renderWithApp(
    <Dialog visible title="Reject?" onClose={jest.fn()}>
      {null}
    </Dialog>
  );

  emitKeyboardEvent('keyboardWillShow', 300);

  const { style } = screen.UNSAFE_getByType(Modal).props;
  expect(StyleSheet.flatten(style)).toMatchObject({ paddingBottom: 300 });
});
