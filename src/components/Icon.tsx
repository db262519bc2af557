import type { LucideProps } from 'lucide-react-native';
import { memo, type ComponentType } from 'react';

import { sizes, useTheme, type ColorName } from '../theme';

interface IconProps {
  icon: ComponentType<LucideProps>;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control around it carries the accessible label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} strokeWidth={strokeWidth} />;
});
