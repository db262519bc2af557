import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../components/Skeleton';
import { radii, spacing } from '../theme';
import { useBoardMetrics } from './useBoardMetrics';

const PLAYER_CARD_HEIGHT = 64;

export function GameSkeleton() {
  const { t } = useTranslation();
  const { boardWidth, isWindowShort } = useBoardMetrics();
  const playerCard = (
    <Skeleton width={boardWidth} height={PLAYER_CARD_HEIGHT} radius={radii.card} />
  );
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      {playerCard}
      <Skeleton width={boardWidth} height={boardWidth} radius={radii.card} />
      {!isWindowShort && playerCard}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
  },
});
