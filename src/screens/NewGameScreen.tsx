import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { GameTile } from '../games/GameTile';
import { GAME_NAMES } from '../games/view';
import type { RootScreenProps } from '../navigation/routes';
import { useRoomTitle } from '../rooms/useRoomTitle';
import { spacing } from '../theme';

export function NewGameScreen({ navigation, route }: RootScreenProps<'NewGame'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader
        title={t('games.pickerTitle')}
        subtitle={useRoomTitle(roomId)}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanners />
      <ScrollView contentContainerStyle={styles.grid}>
        {GAME_NAMES.map(name => (
          <GameTile
            key={name}
            game={name}
            onPress={() => navigation.navigate('GameInvite', { roomId, name })}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
});
