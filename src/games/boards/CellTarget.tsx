import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../../theme';
import { markColors } from '../../theme/boardColors';
import type { GameView } from '../view';
import type { MoveSelection } from './useMoveSelection';

interface CellTargetProps {
  index: number;
  /** The name and content of the cell. Its marks are appended. */
  label: string;
  view: GameView;
  selection: MoveSelection;
  style: StyleProp<ViewStyle>;
}

export function CellTarget({ index, label, view, selection, style }: CellTargetProps) {
  const { t } = useTranslation();
  const labelParts = [
    label,
    selection.path.includes(index) && t('boards.marks.selected'),
    view.lastMove?.path.includes(index) && t('boards.marks.lastMove'),
    view.winningCells?.includes(index) && t('boards.marks.winning'),
    view.checkedCells?.includes(index) && t('boards.marks.check'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      testID={`board-cell-${index}`}
      disabled={!selection.canTapCell(index)}
      onPress={() => selection.tapCell(index)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: markColors.pressed, borderRadius: radii.photo },
});
