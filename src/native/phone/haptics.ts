import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticFeedback, Haptics } from '../haptics';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  longPress: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  trigger: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
