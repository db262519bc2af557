import type { TextInputProps, ViewProps } from 'react-native';

/** Mouse and keyboard shortcuts. Each method returns the props to spread on a component. */
export interface Shortcuts {
  bindSecondaryClick(action: () => void): ViewProps;
  /** Shift+Enter still inserts a line break. */
  bindEnterKey(action: () => void): TextInputProps;
}

/** A touch screen has neither a second button nor a modifier key. */
export const touchShortcuts: Shortcuts = {
  bindSecondaryClick: () => ({}),
  bindEnterKey: () => ({}),
};
