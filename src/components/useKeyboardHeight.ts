import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Returns the height of a keyboard that opened while `isEnabled`, or 0. Android does not resize the
 * window of an edge-to-edge modal, so the modal must leave this space itself.
 */
export function useKeyboardHeight(isEnabled = true): number {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isEnabled) return;
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', event => setHeight(event.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      setHeight(0);
    };
  }, [isEnabled]);

  return height;
}
