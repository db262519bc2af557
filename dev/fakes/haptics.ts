import type { HapticFeedback, Haptics } from '../../src/native/haptics';

export interface FakeHaptics extends Haptics {
  /** Every feedback triggered so far, oldest first. */
  triggered: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggered: HapticFeedback[] = [];
  return {
    triggered,
    trigger(feedback) {
      triggered.push(feedback);
    },
  };
}
