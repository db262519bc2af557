import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createThemedStyles, radii } from '../../theme';
import { useBoardColors } from '../../theme/boardColors';
import { Sea, smallSeaLayout } from '../boards/battleship';
import { Positioned } from '../boards/BoardFrame';
import { Dots, DotsPaper, OwnedCells } from '../boards/dotsAndBoxes';
import { listIndexes } from '../boards/layout';
import { mancalaLayout, MancalaSurface } from '../boards/mancala';
import { Piece, pieceThemes } from '../boards/themes';
import type { GameName } from '../view';
import { scenes } from './scenes';

const DEFAULT_SIZE = 64;

interface GameDrawingProps {
  game: GameName;
  variant?: string;
  size?: number;
}

/** A square picture of a game. It is decorative: show the game's title beside it. */
export function GameDrawing({ game, variant, size = DEFAULT_SIZE }: GameDrawingProps) {
  const styles = useStyles();
  const [x, y, cropSize] = scenes[game].crop;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${cropSize} ${cropSize}`}>
        <SceneShapes game={game} variant={variant} />
      </Svg>
    </View>
  );
}

function SceneShapes({ game, variant }: GameDrawingProps) {
  const colors = useBoardColors();
  const scene = scenes[game];
  const cellCount = Math.max(...Object.keys(scene.cells).map(Number)) + 1;
  const cells = listIndexes(cellCount).map(index => scene.cells[index] ?? 0);

  if (game === 'mancala') return <MancalaSurface layout={mancalaLayout} cells={cells} />;
  if (game === 'battleship') {
    return <Sea layout={smallSeaLayout} owner={0} cells={cells} ships={scene.ships} />;
  }
  if (game === 'dots_and_boxes') {
    return (
      <>
        <DotsPaper />
        <OwnedCells cells={cells} />
        <Dots />
      </>
    );
  }

  const theme = pieceThemes[game];
  return (
    <>
      {theme.renderSurface(colors)}
      {Object.entries(scene.cells).map(([index, value]) => (
        <Positioned key={index} center={theme.layout.getCenter(Number(index))}>
          <Piece game={game} variant={variant} value={value} />
        </Positioned>
      ))}
      {theme.renderCover?.(colors)}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
