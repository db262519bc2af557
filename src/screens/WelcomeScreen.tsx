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
import { useIsShortScreen } from '../components/useIsShortScreen';
import { useScrollOverflow } from '../components/useScrollOverflow';
import { languageOptions } from '../i18n/language';
import type { RootScreenProps } from '../navigation/routes';
import { useWasSessionRevoked } from '../state/useSession';
import { createThemedStyles, radii, spacing } from '../theme';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  const wasSessionRevoked = useWasSessionRevoked();
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const isShortScreen = useIsShortScreen();
  return (
    <Screen>
      <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('settings.language')}
          options={languageOptions}
          value={language}
          onChange={setLanguage}
          style={styles.languageSwitch}
        />
        <View style={styles.introduction}>
          <View style={isShortScreen ? styles.shortBrand : styles.brand}>
            <View style={[styles.logo, isShortScreen && styles.shortLogo]}>
              <Icon icon={HardHat} color="onAccent" size={isShortScreen ? 28 : 42} />
            </View>
            <Text role="heading" variant="display">
              {t('common.appName')}
            </Text>
          </View>
          <Text variant={isShortScreen ? 'body' : 'lead'} color="textMuted" style={styles.tagline}>
            {t('auth.welcome.tagline')}
          </Text>
          <WelcomeHighlights />
        </View>
      </ScrollView>
      <View style={[styles.actions, isOverflowing && styles.dividedActions]}>
        {wasSessionRevoked && (
          <Banner inset icon={LogOut} message={t('auth.welcome.sessionRevoked')} />
        )}
        <Button
          variant={wasSessionRevoked ? 'secondary' : 'primary'}
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant={wasSessionRevoked ? 'primary' : 'secondary'}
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
  introduction: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'flex-start', gap: spacing.lg },
  shortBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: {
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  shortLogo: { padding: spacing.sm, borderRadius: radii.card },
  tagline: { marginBottom: spacing.xl },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  dividedActions: { borderTopColor: colors.border },
}));
