import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../components/Text';
import { createThemedStyles, radii, type TextVariant } from '../theme';
import type { ConfirmationProgress } from './importance';

interface ConfirmationMeterProps {
  progress: ConfirmationProgress;
  variant?: TextVariant;
}

/** "3/5 confirmed" above a bar. It fills the width of its row. */
export function ConfirmationMeter({ progress, variant = 'secondary' }: ConfirmationMeterProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { confirmedCount, recipientCount } = progress;
  const ratio = recipientCount === 0 ? 0 : confirmedCount / recipientCount;
  return (
    <View style={styles.meter}>
      <Text variant={variant} weight="semiBold" color={ratio === 1 ? 'success' : 'text'}>
        {t('important.progress', { confirmedCount, recipientCount })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { flex: 1, gap: 6 },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.success },
}));
