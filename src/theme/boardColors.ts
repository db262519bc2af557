import { useTheme } from './ThemeProvider';

/** Pieces keep their colours in both themes, because the colours name the sides. */
export const pieceColors = {
  black: { fill: '#171C21', edge: '#05070A', detail: '#46525D' },
  white: { fill: '#F7F8F6', edge: '#9AA3A8', detail: '#D3D8DA' },
  red: { fill: '#DC3A34', edge: '#8A1814', detail: '#F58A80' },
  yellow: { fill: '#FACC15', edge: '#B7860B', detail: '#FEF08A' },
  blue: { fill: '#1690D8', edge: '#075985', detail: '#BAE6FD' },
  orange: { fill: '#E8650F', edge: '#9A3412', detail: '#FED7AA' },
};

export type PieceColorName = keyof typeof pieceColors;

export const seedColors = ['#5EC8F8', '#FCD34D', '#FB8A8A', '#5EE0A8', '#F5F0E6'];

export const markColors = {
  lastMove: '#F59E0B',
  lastMoveOnWood: '#B4500A',
  winning: '#22C55E',
  check: '#EF2B2B',
  /** Legal moves and the selection on a pale surface. */
  onPale: '#075FA8',
  /** Legal moves and the selection on a deep surface. */
  onDeep: '#A5E3FF',
  shadow: '#00000040',
  highlight: '#FFFFFF',
  pressed: '#38BDF866',
  crown: '#FCD34D',
  ivory: '#FDF3DC',
  ivoryEdge: '#A47B43',
  redInk: '#BE1B1B',
  blackInk: '#171C21',
};

const lightBoardColors = {
  wood: '#EBC88C',
  woodLine: '#6F4A1F',
  walnut: '#8A5630',
  walnutRim: '#A8703F',
  pit: '#5A3319',
  pitShadow: '#41230F',
  lightSquare: '#F0DBB4',
  darkSquare: '#7D5134',
  felt: '#177A58',
  feltLine: '#0D513A',
  rack: '#1F5FD1',
  rackRim: '#1748A3',
  rackHole: '#E3ECF7',
  paper: '#FFFFFF',
  paperLine: '#CBD5DD',
  paperInk: '#26313A',
  paperMark: markColors.onPale,
  sea: '#11669E',
  seaLine: '#3D87B7',
  seaFrame: '#0B4870',
  hull: '#CBD5DD',
  sunkHull: '#26313A',
};

export type BoardColors = typeof lightBoardColors;

const darkBoardColors: BoardColors = {
  wood: '#D2AC70',
  woodLine: '#573815',
  walnut: '#734626',
  walnutRim: '#8E5C33',
  pit: '#452612',
  pitShadow: '#2F1909',
  lightSquare: '#D3B98E',
  darkSquare: '#65402A',
  felt: '#13684B',
  feltLine: '#0B4733',
  rack: '#1D54B8',
  rackRim: '#153E8A',
  rackHole: '#0C1320',
  paper: '#1A232B',
  paperLine: '#3A4854',
  paperInk: '#E6ECF0',
  paperMark: markColors.onDeep,
  sea: '#0E4A73',
  seaLine: '#28688F',
  seaFrame: '#0B3049',
  hull: '#B4C0CA',
  sunkHull: '#151C22',
};

export function useBoardColors(): BoardColors {
  return useTheme().scheme === 'dark' ? darkBoardColors : lightBoardColors;
}
