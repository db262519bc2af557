import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconCircle } from '../components/IconCircle';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SectionLabel } from '../components/SectionLabel';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { ContactList } from '../contacts/ContactList';
import type { RootScreenProps } from '../navigation/routes';
import { useDirectChat } from '../rooms/useDirectChat';
import { useScanAction } from '../scanner/useScanAction';
import { spacing, useTheme } from '../theme';
import { PERSON_AVATAR_SIZE, PersonRow } from '../users/PersonRow';
import { useContacts } from '../users/useContacts';

export function NewChatScreen({ navigation }: RootScreenProps<'NewChat'>) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { openDirectChat, pendingUserId } = useDirectChat();
  const hasContacts = Boolean(useContacts().data?.length);
  const scanAction = useScanAction();

  function startGroup() {
    if (hasContacts) {
      navigation.navigate('NewGroup');
    } else {
      navigation.navigate('NameGroup', { memberIds: [] });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('chat.newChat')} onBack={navigation.goBack} />
      <ConnectionBanners />
      <ContactList
        header={
          <>
            <ListRow
              title={t('groups.newGroup')}
              leading={<IconCircle icon={UsersRound} size={PERSON_AVATAR_SIZE} />}
              onPress={startGroup}
            />
            <ListRow
              title={t('contacts.add')}
              leading={<IconCircle icon={UserRoundPlus} size={PERSON_AVATAR_SIZE} />}
              onPress={() => navigation.navigate('AddContact')}
            />
            {scanAction && (
              <ListRow
                title={scanAction.label}
                leading={<IconCircle icon={scanAction.icon} size={PERSON_AVATAR_SIZE} />}
                onPress={scanAction.onPress}
              />
            )}
            {hasContacts && (
              <SectionLabel style={styles.label}>{t('common.tabs.contacts')}</SectionLabel>
            )}
          </>
        }
        renderContact={({ id }) => (
          <PersonRow
            userId={id}
            trailing={id === pendingUserId && <ActivityIndicator color={colors.accent} />}
            onPress={() => openDirectChat(id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.lg, marginBottom: spacing.xs, marginHorizontal: spacing.lg },
});
