import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Link } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { sizes, spacing } from '../theme';
import { getWarningReason } from './linkWarnings';

interface LinkNoticeProps {
  link: Link;
}

/** The warning of a suspicious link or the note of an unknown one. A safe link has neither. */
export function LinkNotice({ link }: LinkNoticeProps) {
  const { t } = useTranslation();
  if (link.verdict === 'safe') return null;
  const isSuspicious = link.verdict === 'suspicious';
  return (
    <View accessible style={styles.notice}>
      <View style={isSuspicious ? styles.warningIcon : styles.noteIcon}>
        <Icon
          icon={isSuspicious ? ShieldAlert : ShieldQuestionMark}
          color={isSuspicious ? 'danger' : 'textMuted'}
          size={sizes.smallIcon}
        />
      </View>
      <View style={styles.text}>
        {isSuspicious && (
          <Text variant="secondary" weight="semiBold" color="danger">
            {t('links.suspicious')}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {isSuspicious ? getWarningReason(link, t) : t('links.unknown')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  warningIcon: { paddingTop: 3 },
  noteIcon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
