import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SignOutDialog } from '../auth/SignOutDialog';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { DeliverySettingsCard } from '../notifications/DeliverySettingsCard';
import { useScanAction } from '../scanner/useScanAction';
import { AccountCard } from '../settings/AccountCard';
import { PreferencesCard } from '../settings/PreferencesCard';
import { ProfileCard } from '../settings/ProfileCard';
import { SecurityCard } from '../settings/SecurityCard';
import { spacing } from '../theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanAction = useScanAction();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen insetBottom={false}>
      <ScreenHeader
        large
        title={t('settings.title')}
        actions={scanAction && <IconButton variant="soft" {...scanAction} />}
      />
      <ConnectionBanners />
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileCard onShowCode={() => navigation.navigate('PersonalCode')} />
        <PreferencesCard />
        <DeliverySettingsCard />
        <SecurityCard />
        <AccountCard />
        <Card divided>
          <ListRow
            icon={LogOut}
            title={t('auth.signOut.action')}
            onPress={() => setIsSignOutVisible(true)}
          />
          <ListRow
            destructive
            icon={Trash}
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScrollView>
      <SignOutDialog visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
