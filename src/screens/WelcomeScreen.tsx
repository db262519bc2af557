import HardHat from 'lucide-react-native/icons/hard-hat';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePreferences } from '../account/usePreferences';
import { WelcomeHighlights } from '../auth/WelcomeHighlights';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { languageOptions } from '../i18n/language';
import type { RootScreenProps } from '../navigation/routes';
import { useWasSessionRevoked } from '../state/useSession';
import { createThemedStyles, radii, spacing } from '../theme';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  const wasSessionRevoked = useWasSessionRevoked();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('settings.language')}
          options={languageOptions}
          value={language}
          onChange={setLanguage}
          style={styles.languageSwitch}
        />
        <View style={styles.introduction}>
          <View style={styles.logo}>
            <Icon icon={HardHat} color="onAccent" size={42} />
          </View>
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
          <Text variant="lead" color="textMuted" style={styles.tagline}>
            {t('auth.welcome.tagline')}
          </Text>
          <WelcomeHighlights />
        </View>
      </ScrollView>
      <View style={styles.actions}>
        {wasSessionRevoked && (
          <Banner inset icon={LogOut} message={t('auth.welcome.sessionRevoked')} />
        )}
        <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="secondary"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  languageSwitch: { alignSelf: 'flex-end' },
  introduction: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  logo: {
    alignSelf: 'flex-start',
    marginBottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  tagline: { marginBottom: spacing.xl },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
