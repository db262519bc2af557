import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { IconCircle } from '../components/IconCircle';
import { Text } from '../components/Text';
import { spacing } from '../theme';

const EFFECTS = [
  { key: 'erased', icon: Trash, tone: 'danger' },
  { key: 'kept', icon: Archive, tone: 'accent' },
] as const;

/** What deleting the account erases, and what stays. */
export function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <Card divided>
      {EFFECTS.map(({ key, icon, tone }) => (
        <View key={key} style={styles.effect}>
          <IconCircle icon={icon} tone={tone} size={40} />
          <View style={styles.text}>
            <Text weight="semiBold">{t(`settings.deletion.${key}Title`)}</Text>
            <Text variant="secondary" color="textMuted">
              {t(`settings.deletion.${key}Message`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
