import type { LucideProps } from 'lucide-react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

/** Lucide has no surprised face, so this one is drawn on its 24-unit grid. */
export function SurprisedFace({ color, size, ...svgProps }: LucideProps) {
  return (
    <Svg
      {...svgProps}
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeLinecap="round"
    >
      <Circle cx={12} cy={12} r={10} />
      <Path d="M9 9V8M15 9V8" />
      <Ellipse cx={12} cy={15} rx={2.25} ry={2.75} />
    </Svg>
  );
}
