import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../src/components/Text';
import { createThemedStyles, radii, spacing } from '../../src/theme';

const STEP_NAMES = ['open', 'navigate', 'scan'] as const;
const NUMBER_SIZE = 32;

export function SignInSteps() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.steps}>
      {STEP_NAMES.map((name, index) => (
        <View key={name} role="listitem" style={styles.step}>
          <View style={styles.number}>
            <Text weight="semiBold" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text variant="lead" style={styles.instruction}>
            {t(`computer.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  instruction: { flex: 1 },
}));
