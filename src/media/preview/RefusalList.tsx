import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { spacing } from '../../theme';
import type { Refusal } from './selection';

/** Names each file that cannot be sent, with the cause. */
export function RefusalList({ refusals }: { refusals: Refusal[] }) {
  const { t } = useTranslation();
  if (refusals.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {refusals.map(({ name, reason }, index) => (
        <Banner
          key={index}
          inset
          tone="danger"
          icon={CircleAlert}
          message={t(`media.refusals.${reason}`, { name })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '30%' },
  content: { gap: spacing.sm, padding: spacing.md },
});
