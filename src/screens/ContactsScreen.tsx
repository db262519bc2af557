import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { ContactList } from '../contacts/ContactList';
import { ProfileSheet } from '../contacts/ProfileSheet';
import { useScanAction } from '../scanner/useScanAction';
import { PersonRow } from '../users/PersonRow';

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanAction = useScanAction();
  const [profileUserId, setProfileUserId] = useState<string>();
  return (
    <Screen insetBottom={false}>
      <ScreenHeader
        large
        title={t('common.tabs.contacts')}
        actions={
          <>
            {scanAction && <IconButton {...scanAction} />}
            <IconButton
              icon={UserRoundPlus}
              variant="soft"
              label={t('contacts.add')}
              onPress={() => navigation.navigate('AddContact')}
            />
          </>
        }
      />
      <ConnectionBanners />
      <ContactList
        renderContact={({ id }) => (
          <PersonRow chevron userId={id} onPress={() => setProfileUserId(id)} />
        )}
      />
      <ProfileSheet userId={profileUserId} onClose={() => setProfileUserId(undefined)} />
    </Screen>
  );
}
