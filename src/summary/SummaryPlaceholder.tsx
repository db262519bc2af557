import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconCircle } from '../components/IconCircle';
import { Text } from '../components/Text';
import { spacing, useTheme } from '../theme';

/** Fills the space of a summary that has not been requested, is being written or has failed. */
export function SummaryPlaceholder({ state }: { state: 'intro' | 'pending' | 'failed' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`summary.${state}.title`);
  return (
    <View style={styles.placeholder}>
      {state === 'pending' ? (
        <ActivityIndicator size="large" color={colors.accent} aria-label={title} />
      ) : (
        <IconCircle icon={Sparkles} size={88} tone={state === 'failed' ? 'neutral' : 'accent'} />
      )}
      <Text variant="heading" align="center" aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {t(`summary.${state}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  title: { marginTop: spacing.md },
});
