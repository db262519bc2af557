import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { formatPosition } from '../media/formats';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { getLatestLevels, MAX_WAVEFORM_LEVEL } from './levels';
import { PlaybackControls } from './PlaybackControls';
import type { RecordingState } from './recordingSession';
import { UNSENT_RECORDING_KEY } from './usePlayback';
import { Waveform } from './Waveform';

const DOT_SIZE = 10;

interface RecordingBarProps {
  state: RecordingState;
  isHeld: boolean;
  onStop: () => void;
  onDiscard: () => void;
}

/** The time and live level of a running recording, or the player of a stopped one. */
export function RecordingBar({ state, isHeld, onStop, onDiscard }: RecordingBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { elapsedMs, levels } = 'levels' in state ? state : { elapsedMs: 0, levels: [] };
  return (
    <>
      {!isHeld && (
        <IconButton
          icon={Trash}
          color="danger"
          label={t('voice.recorder.discard')}
          onPress={onDiscard}
        />
      )}
      {state.phase === 'stopped' ? (
        <View style={styles.field}>
          <PlaybackControls
            playbackKey={UNSENT_RECORDING_KEY}
            voice={state.voice}
            loadUri={async () => state.recording.uri}
            buttonVariant="plain"
          />
        </View>
      ) : (
        <View style={[styles.field, styles.capture, isHeld && styles.heldCapture]}>
          <View style={styles.dot} />
          <Text
            role="timer"
            aria-label={`${t('voice.recorder.recording')} ${formatPosition(elapsedMs)}`}
            weight="semiBold"
            style={styles.time}
          >
            {formatPosition(elapsedMs)}
          </Text>
          <Waveform
            getLevels={barCount =>
              getLatestLevels(levels, barCount).map(level => level * MAX_WAVEFORM_LEVEL)
            }
            progress={1}
          />
          {!isHeld && (
            <IconButton icon={CircleStop} label={t('voice.recorder.stop')} onPress={onStop} />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  capture: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg },
  heldCapture: { marginHorizontal: spacing.xs, paddingRight: spacing.lg },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
