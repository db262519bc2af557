import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../api/types';
import { Button } from '../components/Button';
import { FormLayout } from '../components/FormLayout';
import { Text } from '../components/Text';
import { spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { GameDrawing } from './drawings/GameDrawing';
import { describeGameStatus } from './gameStatus';
import { InvitationActions } from './InvitationActions';

const DRAWING_SIZE = 144;

/** Replaces the board of a game that has not started. */
export function InvitationPanel({ game }: { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, text } = describeGameStatus(game, useUserNames(), t);
  const footer =
    game.status === 'invited' ? (
      <InvitationActions game={game} />
    ) : (
      <Button label={t('games.actions.backToChat')} onPress={() => navigation.goBack()} />
    );
  return (
    <FormLayout footer={footer}>
      <View style={styles.content}>
        <GameDrawing game={game.name} variant={game.variant} size={DRAWING_SIZE} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {text}
        </Text>
        {kind === 'waiting' && (
          <Text color="textMuted" align="center">
            {t('games.waitingHint')}
          </Text>
        )}
      </View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.lg },
});
