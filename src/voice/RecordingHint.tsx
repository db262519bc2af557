import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../components/Text';
import { spacing } from '../theme';
import type { HoldAction } from './RecordButton';
import { MAX_RECORDING_MS, type RecordingState } from './recordingSession';

const COUNTDOWN_SECONDS = 30;

interface RecordingHintProps {
  state: RecordingState;
  holdAction: HoldAction | undefined;
}

/** The line above the recording bar: what a release does, the time left, or why it stopped. */
export function RecordingHint({ state, holdAction }: RecordingHintProps) {
  const { t } = useTranslation();

  function getHint() {
    if (holdAction === 'cancel') return [t('voice.recorder.cancelHint'), 'danger'] as const;
    if (state.phase === 'stopped') {
      if (state.reason === 'user') return undefined;
      const key = state.reason === 'limit' ? 'limitReached' : 'interrupted';
      return [t(`voice.recorder.${key}`), 'warning'] as const;
    }
    if (state.phase === 'recording') {
      const count = Math.ceil((MAX_RECORDING_MS - state.elapsedMs) / 1000);
      if (count <= COUNTDOWN_SECONDS) {
        return [t('voice.recorder.remaining', { count }), 'warning'] as const;
      }
    }
    return holdAction && ([t('voice.recorder.holdHint'), 'textMuted'] as const);
  }

  const hint = getHint();
  if (!hint) return null;
  const [text, color] = hint;
  return (
    <Text variant="secondary" weight="medium" color={color} align="center" style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.sm },
});
