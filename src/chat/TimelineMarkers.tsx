import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../api/types';
import { Text } from '../components/Text';
import { useToday } from '../components/useToday';
import { formatDayLabel } from '../i18n/dateFormats';
import { createThemedStyles, radii, spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { formatSystemMessage } from './systemMessages';

export const DaySeparator = memo(function DaySeparator({ createdAt }: { createdAt: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <Text role="heading" variant="caption" weight="semiBold" color="textMuted">
          {formatDayLabel(new Date(createdAt), today, t)}
        </Text>
      </View>
    </View>
  );
});

export const UnreadSeparator = memo(function UnreadSeparator({ count }: { count: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Text role="heading" variant="caption" weight="semiBold" color="accent">
        {t('chat.unreadCount', { count })}
      </Text>
      <View style={styles.line} />
    </View>
  );
});

export const SystemMessage = memo(function SystemMessage({ message }: { message: Message }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const userNames = useUserNames();
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.systemMessage}>
      {formatSystemMessage(message, userNames, t)}
    </Text>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  systemMessage: { paddingTop: spacing.md, paddingHorizontal: spacing.xxl },
}));
