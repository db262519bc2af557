import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { spacing } from '../theme';

export function ForwardedLabel() {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Icon icon={Forward} color="textMuted" size={14} />
      <Text variant="caption" weight="medium" color="textMuted">
        {t('forwarding.label')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
