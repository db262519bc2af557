import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

const steps = ['email', 'phone', 'profile'] as const;

interface OnboardingProgressProps {
  step: (typeof steps)[number];
}

export function OnboardingProgress({ step }: OnboardingProgressProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const stepIndex = steps.indexOf(step);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('auth.step', { step: stepIndex + 1, stepCount: steps.length })}
      style={styles.track}
    >
      {steps.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
