import { Path } from 'react-native-svg';

import { useBoardColors } from '../../theme/boardColors';
import { Positioned } from './BoardFrame';
import type { PieceLayerProps } from './boardProps';
import { CellOutline, Crosshair } from './marks';
import { listVisitedCells } from './pieceMotion';
import { pieceThemes } from './themes';

/** The marks that lie behind the pieces: the last move, its captures and the crosshair. */
export function PieceUnderlay({ game, view, layout, selection }: PieceLayerProps) {
  const colors = useBoardColors();
  const { lastMoveColor, markCornerRadius, getMarkColor } = pieceThemes[game];
  const crosshairCell = selection.canConfirm ? selection.path.at(-1) : undefined;
  return (
    <>
      {lastMoveColor !== undefined &&
        !view.winningCells &&
        listVisitedCells(view).map((index, step) => (
          <Positioned key={step} center={layout.getCenter(index)}>
            <CellOutline
              color={lastMoveColor}
              cornerRadius={markCornerRadius}
              fillOpacity={0.18}
              strokeWidth={layout.width / 110}
            />
          </Positioned>
        ))}
      {view.lastMove?.captures?.map(({ index }) => (
        <Positioned key={index} center={layout.getCenter(index)}>
          <Path
            d="M-0.17 -0.17L0.17 0.17M0.17 -0.17L-0.17 0.17"
            stroke={lastMoveColor}
            strokeWidth={0.07}
            strokeLinecap="round"
          />
        </Positioned>
      ))}
      {crosshairCell !== undefined && (
        <Crosshair
          board={layout}
          center={layout.getCenter(crosshairCell)}
          color={getMarkColor(colors)}
        />
      )}
    </>
  );
}
