import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';
import { findCellInDirection, type BoardLayout } from './layout';
import type { MoveSelection } from './useMoveSelection';

const arrows = [
  { name: 'left', icon: ChevronLeft, direction: { x: -1, y: 0 } },
  { name: 'up', icon: ChevronUp, direction: { x: 0, y: -1 } },
  { name: 'down', icon: ChevronDown, direction: { x: 0, y: 1 } },
  { name: 'right', icon: ChevronRight, direction: { x: 1, y: 0 } },
] as const;

export type ConfirmAction = 'place' | 'move' | 'fire';

interface ConfirmBarProps {
  action: ConfirmAction;
  layout: BoardLayout;
  selection: MoveSelection;
}

/** Confirms a move on a board whose cells are smaller than a thumb. Arrows move the crosshair. */
export function ConfirmBar({ action, layout, selection }: ConfirmBarProps) {
  const { t } = useTranslation();
  const origin = selection.path.at(-1);
  return (
    <View style={styles.row}>
      {action !== 'move' &&
        arrows.map(({ name, icon, direction }) => {
          const neighbor =
            origin === undefined
              ? undefined
              : findCellInDirection(layout, selection.nextCells, origin, direction);
          return (
            <IconButton
              key={name}
              icon={icon}
              label={t(`boards.arrows.${name}`)}
              variant="soft"
              disabled={neighbor === undefined}
              onPress={() => neighbor !== undefined && selection.tapCell(neighbor)}
            />
          );
        })}
      <Button
        label={t(`boards.actions.${action}`)}
        disabled={!selection.canConfirm}
        onPress={selection.confirmMove}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
