import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SignOutDialog } from '../auth/SignOutDialog';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { PreferencesCard } from '../settings/PreferencesCard';
import { ProfileCard } from '../settings/ProfileCard';
import { spacing } from '../theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen insetBottom={false}>
      <ScreenHeader large title={t('settings.title')} />
      <ConnectionBanners />
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileCard onEditName={() => navigation.navigate('EditName')} />
        <PreferencesCard />
        <Card divided>
          <ListRow
            icon={LogOut}
            title={t('auth.signOut.action')}
            onPress={() => setIsSignOutVisible(true)}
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
