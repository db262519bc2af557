import { Circle, Ellipse } from 'react-native-svg';

import { markColors, pieceColors, type PieceColorName } from '../../theme/boardColors';

interface DiscProps {
  colorName: PieceColorName;
  radius?: number;
  finish: 'glossy' | 'grooved';
}

export function Disc({ colorName, radius = 0.39, finish }: DiscProps) {
  const { fill, edge, detail } = pieceColors[colorName];
  return (
    <>
      <Circle cy={0.04} r={radius} fill={markColors.shadow} />
      <Circle r={radius} fill={fill} stroke={edge} strokeWidth={0.025} />
      {finish === 'grooved' ? (
        <Circle r={radius * 0.68} fill="none" stroke={detail} strokeWidth={0.04} />
      ) : (
        <Ellipse
          cy={-radius * 0.55}
          rx={radius * 0.42}
          ry={radius * 0.2}
          transform="rotate(-35)"
          fill={markColors.highlight}
          opacity={0.2}
        />
      )}
    </>
  );
}
