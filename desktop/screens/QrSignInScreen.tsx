import HardHat from 'lucide-react-native/icons/hard-hat';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePreferences } from '../../src/account/usePreferences';
import { Banner } from '../../src/components/Banner';
import { Card } from '../../src/components/Card';
import { Icon } from '../../src/components/Icon';
import { Screen } from '../../src/components/Screen';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { Text } from '../../src/components/Text';
import { languageOptions } from '../../src/i18n/language';
import { useWasSessionRevoked } from '../../src/state/useSession';
import { createThemedStyles, radii, spacing } from '../../src/theme';
import { SignInCode } from '../components/SignInCode';
import { SignInSteps } from '../components/SignInSteps';

export function QrSignInScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  const wasSessionRevoked = useWasSessionRevoked();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.content}>
          <View style={styles.row}>
            <View style={styles.logo}>
              <Icon icon={HardHat} color="onAccent" size={28} />
            </View>
            <Text variant="heading" style={styles.rowText}>
              {t('common.appName')}
            </Text>
            <SegmentedControl
              label={t('settings.language')}
              options={languageOptions}
              value={language}
              onChange={setLanguage}
            />
          </View>
          {wasSessionRevoked && (
            <Banner inset icon={LogOut} message={t('computer.sessionRevoked')} />
          )}
          <Card style={styles.card}>
            <View style={styles.instructions}>
              <View>
                <Text role="heading" variant="title">
                  {t('computer.title')}
                </Text>
                <Text color="textMuted">{t('computer.subtitle')}</Text>
              </View>
              <SignInSteps />
              <View style={[styles.row, styles.advice]}>
                <Icon icon={ShieldCheck} color="textMuted" />
                <Text variant="secondary" color="textMuted" style={styles.rowText}>
                  {t('computer.advice')}
                </Text>
              </View>
            </View>
            <SignInCode />
          </Card>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  content: { width: '100%', maxWidth: 880, gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
  logo: {
    padding: spacing.sm + 2,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 2 * spacing.xl,
    rowGap: spacing.xl,
    padding: spacing.xxl + spacing.sm,
    borderRadius: radii.sheet,
  },
  instructions: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: spacing.xxl },
  advice: {
    marginTop: 'auto',
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
