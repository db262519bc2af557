import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import { MAX_WAVEFORM_LEVEL } from './levels';

const BAR_WIDTH = 3;
const BAR_GAP = 2;
const MAX_BAR_HEIGHT = 28;
const UNPLAYED_OPACITY = 0.7;

interface WaveformProps {
  /** Returns `barCount` levels from 0 to MAX_WAVEFORM_LEVEL. */
  getLevels: (barCount: number) => number[];
  /** The fraction of the bars that is drawn in the accent colour. */
  progress: number;
}

/** As many bars as fit the available width. */
export function Waveform({ getLevels, progress }: WaveformProps) {
  const { colors } = useTheme();
  const [barCount, setBarCount] = useState(0);
  const playedStyle = { backgroundColor: colors.accent };
  const unplayedStyle = { backgroundColor: colors.textMuted, opacity: UNPLAYED_OPACITY };
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setBarCount(Math.floor((layout.width + BAR_GAP) / (BAR_WIDTH + BAR_GAP)))
      }
      style={styles.waveform}
    >
      {getLevels(barCount).map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: (level / MAX_WAVEFORM_LEVEL) * MAX_BAR_HEIGHT },
            index < progress * barCount ? playedStyle : unplayedStyle,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.pill },
});
