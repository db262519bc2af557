import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { Voice } from '../api/types';
import { formatPosition } from '../media/formats';
import { sizes } from '../theme';
import { resampleLevels } from './levels';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5000;

interface SeekBarProps {
  voice: Voice;
  /** Undefined before playback, when touches go to the surrounding bubble. */
  positionMs: number | undefined;
  onSeek: (positionMs: number) => void;
}

/** A waveform that seeks on a tap or at the end of a drag. */
export function SeekBar({ voice: { durationMs, waveform }, positionMs, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const widthRef = useRef(1);
  const originXRef = useRef(0);
  const [dragPositionMs, setDragPositionMs] = useState<number>();
  const shownPositionMs = dragPositionMs ?? positionMs ?? 0;
  const clampPosition = (valueMs: number) => Math.min(durationMs, Math.max(0, valueMs));

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    return clampPosition(
      ((nativeEvent.pageX - originXRef.current) / widthRef.current) * durationMs
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-hidden={positionMs === undefined}
      aria-label={t('voice.position')}
      aria-valuemin={0}
      aria-valuemax={durationMs}
      aria-valuenow={Math.round(shownPositionMs)}
      aria-valuetext={formatPosition(shownPositionMs)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(
          clampPosition(shownPositionMs + (actionName === 'increment' ? 1 : -1) * SEEK_STEP_MS)
        )
      }
      onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => positionMs !== undefined}
      onResponderGrant={event => {
        // On Android, `locationX` changes its origin once the touch leaves the view.
        originXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDragPositionMs(getTouchPosition(event));
      }}
      onResponderMove={event => setDragPositionMs(getTouchPosition(event))}
      onResponderRelease={event => {
        onSeek(getTouchPosition(event));
        setDragPositionMs(undefined);
      }}
      onResponderTerminate={() => setDragPositionMs(undefined)}
      style={styles.target}
    >
      <Waveform
        getLevels={barCount => resampleLevels(waveform, barCount)}
        progress={shownPositionMs / durationMs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
