import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sizes, useTheme } from '../../theme';
import type { GameName } from '../view';
import { Disc } from './Disc';
import { encodeOwner, getSideColorName } from './sides';
import { isPieceGame, Piece } from './themes';

interface SideSwatchProps {
  game: GameName;
  variant?: string;
  player: number;
  size?: number;
}

/** A piece in the colour of `player`. It is decorative: show `getSideName` beside it. */
export function SideSwatch({ game, variant, player, size = sizes.icon }: SideSwatchProps) {
  const { colors, scheme } = useTheme();
  const surfaceLikeColorName = scheme === 'dark' ? 'black' : 'white';
  const colorName = getSideColorName(game, player);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-0.5 -0.5 1 1">
        {isPieceGame(game) ? (
          <Piece game={game} variant={variant} value={encodeOwner(player)} />
        ) : (
          <Disc colorName={colorName} finish="glossy" />
        )}
        {/* The rim keeps a black piece visible on a dark surface, and a white one on a light one. */}
        {colorName === surfaceLikeColorName && (
          <Circle r={0.45} fill="none" stroke={colors.textMuted} strokeWidth={0.08} />
        )}
      </Svg>
    </View>
  );
}
