import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Summary } from '../api/types';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { useErrorToast } from '../components/useErrorToast';
import { formatDateTime } from '../i18n/dateFormats';
import { useNativeModules } from '../native/NativeModulesContext';
import { spacing } from '../theme';
import { splitSummary } from './summaryLines';

export function SummaryCard({ summary: { text, messageCount, createdAt } }: { summary: Summary }) {
  const { t } = useTranslation();
  const { clipboard } = useNativeModules();
  const showToast = useToast();
  const showError = useErrorToast();

  function copyText() {
    clipboard.setText(text).then(() => showToast(t('chat.message.copied')), showError);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Sparkles} color="accent" />
        <View style={styles.titles}>
          <Text role="heading" weight="semiBold">
            {t('summary.heading')}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${t('summary.messageCount', { count: messageCount })} · ${formatDateTime(new Date(createdAt), t)}`}
          </Text>
        </View>
        <IconButton icon={Copy} color="accent" label={t('summary.copy')} onPress={copyText} />
      </View>
      <View aria-live="polite" style={styles.lines}>
        {splitSummary(text).map((line, index) => (
          <View key={index} style={styles.line}>
            {line.hasBullet && (
              <Text aria-hidden weight="bold" color="accent">
                •
              </Text>
            )}
            <Text selectable style={styles.lineText}>
              {line.text}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t('summary.disclaimer')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1 },
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  lineText: { flex: 1 },
});
