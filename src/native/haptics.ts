export type HapticFeedback = 'selection' | 'longPress' | 'success' | 'error';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}
