import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Game } from '../api/types';
import { IconCircle } from '../components/IconCircle';
import { Text } from '../components/Text';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { getOutcomeReasonText } from './boards/gameTexts';
import { describeGameStatus } from './gameStatus';
import { RematchButton } from './RematchButton';
import type { Outcome } from './view';

interface GameResultProps {
  game: Game;
  outcome: Outcome;
  onOpenGame: (gameId: string) => void;
}

/** Stays below the final position, with the result and Rematch. */
export function GameResult({ game, outcome, onOpenGame }: GameResultProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { kind, text, color } = describeGameStatus(game, useUserNames(), t);
  const decisiveIcon = kind === 'won' ? Trophy : Flag;
  return (
    <View style={styles.panel}>
      <View style={styles.result}>
        <IconCircle
          icon={kind === 'draw' ? Handshake : decisiveIcon}
          tone={kind === 'won' ? 'success' : 'neutral'}
          size={sizes.touchTarget}
        />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="lead" weight="bold" color={color}>
            {text}
          </Text>
          <Text variant="secondary" color="textMuted">
            {getOutcomeReasonText(outcome, t)}
          </Text>
        </View>
      </View>
      <RematchButton game={game} onOpenGame={onOpenGame} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    margin: spacing.sm,
    marginTop: 0,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
