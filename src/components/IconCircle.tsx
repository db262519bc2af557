import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import { Icon } from './Icon';
import { toneColors, type Tone } from './tones';

interface IconCircleProps {
  icon: LucideIcon;
  size: number;
  tone?: Tone;
}

export function IconCircle({ icon, size, tone = 'accent' }: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
