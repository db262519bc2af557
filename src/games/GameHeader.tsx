import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Game } from '../api/types';
import { IconButton } from '../components/IconButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { Sheet } from '../components/Sheet';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { SafetyButton } from '../safety/SafetyButton';
import { spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { getGameTitle } from './boards/gameTexts';
import { useGameAction } from './data/useGame';
import { GameRules } from './GameRules';
import { getOtherPlayerId } from './gameStatus';

/** The board screen's header: the rules, Resign, and Block or report. */
export function GameHeader({ game }: { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentUserId, getName } = useUserNames();
  const gameAction = useGameAction(game.id);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const otherPlayerId = getOtherPlayerId(game, currentUserId);

  function confirmResignation() {
    requestConfirmation({
      title: t('games.resign.title'),
      message: t('games.resign.message', { name: getName(otherPlayerId) }),
      confirmLabel: t('games.resign.action'),
      destructive: true,
      onConfirm: () => gameAction.mutateAsync('resign'),
    });
  }

  return (
    <>
      <ScreenHeader
        title={getGameTitle(game.name, game.variant, t)}
        onBack={() => navigation.goBack()}
        actions={
          <>
            <IconButton
              icon={CircleQuestionMark}
              label={t('games.rules')}
              onPress={() => setAreRulesVisible(true)}
            />
            {game.status === 'playing' && (
              <IconButton
                icon={Flag}
                label={t('games.resign.action')}
                onPress={confirmResignation}
              />
            )}
            <SafetyButton userId={otherPlayerId} />
          </>
        }
      />
      <Sheet
        visible={areRulesVisible}
        title={t('games.rules')}
        onClose={() => setAreRulesVisible(false)}
      >
        <GameRules game={game.name} variant={game.variant} style={styles.rules} />
      </Sheet>
      {confirmationDialog}
    </>
  );
}

const styles = StyleSheet.create({ rules: { paddingHorizontal: spacing.lg } });
