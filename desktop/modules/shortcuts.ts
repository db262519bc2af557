import type { KeyboardEvent, MouseEvent } from 'react';
import type { TextInputProps, ViewProps } from 'react-native';

import type { Shortcuts } from '../../src/native/shortcuts';

/** Safari reports the Enter that ends a composition with this code and without `isComposing`. */
const COMPOSITION_KEY_CODE = 229;

/** react-native-web passes DOM events to these props, which React Native's types do not say. */
export const shortcuts: Shortcuts = {
  bindSecondaryClick(action) {
    function onContextMenu(event: MouseEvent) {
      event.preventDefault();
      action();
    }
    return { onContextMenu } as ViewProps;
  },
  bindEnterKey(action) {
    function onKeyPress(event: KeyboardEvent) {
      const isComposing = event.nativeEvent.isComposing || event.keyCode === COMPOSITION_KEY_CODE;
      if (event.key === 'Enter' && !event.shiftKey && !isComposing) {
        event.preventDefault();
        action();
      }
    }
    return { onKeyPress } as unknown as TextInputProps;
  },
};
