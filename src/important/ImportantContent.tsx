import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { isQueued, type TimelineMessage } from '../messages/timelineRows';
import { sizes, spacing } from '../theme';
import { ImportantFooter } from './ImportantFooter';

interface ImportantContentProps {
  message: TimelineMessage;
  status: ReactNode;
  /** The body of the message. */
  children: ReactNode;
}

/** The inside of an important message's card. */
export function ImportantContent({ message, status, children }: ImportantContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <Icon icon={Siren} color="warning" size={sizes.smallIcon} />
        <Text variant="caption" weight="bold" color="warning" style={styles.label}>
          {t('important.label')}
        </Text>
        {status}
      </View>
      {children}
      {!isQueued(message) && message.importance && (
        <ImportantFooter message={message} importance={message.importance} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  label: { textTransform: 'uppercase' },
});
