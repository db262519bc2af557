import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Voice } from '../api/types';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { formatDuration } from '../media/formats';
import { sizes, spacing } from '../theme';
import { SeekBar } from './SeekBar';
import { SpeedButton } from './SpeedButton';
import { useIsInCall } from './useIsInCall';
import { usePlayback } from './usePlayback';
import { usePlaybackStore } from './VoicePlaybackProvider';

interface PlaybackControlsProps {
  playbackKey: string;
  voice: Voice;
  loadUri: () => Promise<string>;
  hasLoadError?: boolean;
  buttonVariant?: 'filled' | 'plain';
}

/** The play button, the waveform and the duration, which the speed replaces during playback. */
export function PlaybackControls({
  playbackKey,
  voice,
  loadUri,
  hasLoadError = false,
  buttonVariant = 'filled',
}: PlaybackControlsProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = usePlaybackStore();
  const playback = usePlayback(playbackKey);
  const isInCall = useIsInCall();
  const status = playback?.status;
  const startedPlayback = status === 'playing' || status === 'paused' ? playback : undefined;
  const duration = formatDuration(voice.durationMs / 1000);

  function getButtonContent() {
    if (status === 'playing') return { icon: Pause, label: t('voice.pause') };
    if (status === 'loading') return { icon: X, label: t('common.cancel') };
    const icon = status === 'failed' || hasLoadError ? RotateCw : Play;
    return { icon, label: t('voice.play', { duration }) };
  }

  function togglePlayback() {
    if (isInCall) showToast(t('voice.inCall'));
    else store.toggle(playbackKey, loadUri);
  }

  return (
    <View style={styles.controls}>
      <IconButton {...getButtonContent()} variant={buttonVariant} onPress={togglePlayback} />
      <SeekBar voice={voice} positionMs={startedPlayback?.positionMs} onSeek={store.seek} />
      {startedPlayback ? (
        <SpeedButton speed={startedPlayback.speed} onPress={store.cycleSpeed} />
      ) : (
        <Text variant="secondary" color="textMuted" align="right" style={styles.duration}>
          {duration}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  duration: { minWidth: sizes.touchTarget, paddingRight: spacing.sm },
});
