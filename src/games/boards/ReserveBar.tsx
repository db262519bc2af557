import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';
import type { BoardProps } from './boardProps';
import { getSideName } from './gameTexts';
import { getBottomPlayer, listIndexes } from './layout';
import { encodeOwner } from './sides';
import { SideSwatch } from './SideSwatch';
import type { MoveSelection } from './useMoveSelection';

interface ReserveBarProps extends BoardProps {
  selection: MoveSelection;
}

/** Shows the men that are still to be placed in nine men's morris, or asks for a removal. */
export function ReserveBar({ game, view, player, selection }: ReserveBarProps) {
  const { t } = useTranslation();
  if (view.phase === 'finished') return null;

  if (selection.nextCells.some(index => view.cells[index] === encodeOwner(1 - player))) {
    return (
      <Text role="alert" weight="semiBold" color="accent" align="center" style={styles.row}>
        {t('boards.removeMan')}
      </Text>
    );
  }

  const bottomPlayer = getBottomPlayer(player);
  return (
    <View style={[styles.row, styles.reserves]}>
      {view.phase === 'placement' &&
        [bottomPlayer, 1 - bottomPlayer].map(owner => {
          const total = view.reserves?.[owner] ?? 0;
          const label = t('boards.reserve', { side: getSideName(game, owner, t), total });
          return (
            <View key={owner} accessible role="img" aria-label={label} style={styles.reserve}>
              {listIndexes(total).map(order => (
                <View key={order} style={styles.man}>
                  <SideSwatch game={game} player={owner} size={spacing.xl} />
                </View>
              ))}
              <Text weight="semiBold" style={styles.total}>
                {total}
              </Text>
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.icon + spacing.xs },
  reserves: { flexDirection: 'row', justifyContent: 'space-between' },
  reserve: { flexDirection: 'row', alignItems: 'center' },
  man: { width: spacing.md },
  total: { marginLeft: spacing.lg },
});
