import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type ColorName } from '../theme';
import { convertToPercent } from './formats';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ label, progress, color = 'accent', height = 4 }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = convertToPercent(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { flex: 1, borderRadius: radii.pill },
}));
