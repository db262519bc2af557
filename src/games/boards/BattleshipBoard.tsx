import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';
import { useBoardColors } from '../../theme/boardColors';
import { NO_PLAYER } from '../view';
import { getCellState, largeSeaLayout, listGridCells, ShotMark } from './battleship';
import { Positioned } from './BoardFrame';
import type { BoardProps } from './boardProps';
import { ConfirmBar } from './ConfirmBar';
import { getSideName } from './gameTexts';
import { getBottomPlayer } from './layout';
import { SeaGrid } from './SeaGrid';
import { useMoveSelection } from './useMoveSelection';

const SHOT_STATES = ['miss', 'hit', 'sunk'] as const;

export function BattleshipBoard(props: BoardProps) {
  const { game, view, player } = props;
  const { t } = useTranslation();
  const colors = useBoardColors();
  const selection = useMoveSelection(props, true);
  const bottomPlayer = getBottomPlayer(player);
  const isPlaying = player !== NO_PLAYER;

  function renderTitle(owner: number) {
    const title = isPlaying
      ? t(owner === player ? 'boards.sea.ownFleet' : 'boards.sea.opponentFleet')
      : t('boards.sea.fleet', { side: getSideName(game, owner, t) });
    return (
      <Text role="heading" variant="secondary" weight="semiBold">
        {title}
      </Text>
    );
  }

  if (view.phase === 'placement' && isPlaying) {
    return (
      <>
        {renderTitle(player)}
        <SeaGrid view={view} owner={player} selection={selection} />
      </>
    );
  }

  const bottomStates = listGridCells(bottomPlayer).map(index => getCellState(view.cells, index));
  const totals = {
    miss: bottomStates.filter(state => state === 'miss').length,
    hit: bottomStates.filter(state => state === 'hit' || state === 'sunk').length,
    sunk: view.scores?.[1 - bottomPlayer],
  };
  return (
    <>
      {renderTitle(1 - bottomPlayer)}
      <SeaGrid view={view} owner={1 - bottomPlayer} selection={selection} />
      {isPlaying && view.phase === 'play' && (
        <ConfirmBar action="fire" layout={largeSeaLayout} selection={selection} />
      )}
      <View style={styles.bottomFleet}>
        <View style={styles.smallGrid}>
          <SeaGrid view={view} owner={bottomPlayer} />
        </View>
        <View style={styles.legend}>
          {renderTitle(bottomPlayer)}
          {SHOT_STATES.map(state => (
            <View key={state} accessible style={styles.legendRow}>
              <Svg width={sizes.icon} height={sizes.icon} viewBox="0 0 1 1">
                <Rect
                  width={1}
                  height={1}
                  rx={0.2}
                  fill={state === 'sunk' ? colors.sunkHull : colors.sea}
                />
                <Positioned center={{ x: 0.5, y: 0.5 }}>
                  <ShotMark state={state} />
                </Positioned>
              </Svg>
              <Text variant="secondary" color="textMuted" style={styles.legend}>
                {t(`boards.sea.${state}`)}
              </Text>
              <Text variant="secondary" weight="semiBold">
                {totals[state]}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bottomFleet: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  smallGrid: { width: '42%' },
  legend: { flex: 1, gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
