import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '../api/types';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useReaderIds } from '../rooms/useReadReceipts';
import { spacing } from '../theme';
import { PersonListFallback } from '../users/PersonListFallback';
import { PersonRow } from '../users/PersonRow';

interface ReadersSheetProps {
  message: Message;
  onClose: () => void;
}

export function ReadersSheet({ message, onClose }: ReadersSheetProps) {
  const { t } = useTranslation();
  const query = useReaderIds(message);
  const readerIds = query.data;
  const title = readerIds?.length
    ? t('receipts.readers', { total: readerIds.length })
    : t('receipts.read');
  return (
    <Sheet visible title={title} onClose={onClose}>
      {!readerIds && <PersonListFallback query={query} />}
      {readerIds?.length === 0 && (
        <Text color="textMuted" style={styles.empty}>
          {t('receipts.noReaders')}
        </Text>
      )}
      {readerIds?.map(userId => (
        <PersonRow key={userId} userId={userId} showsStatus={false} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
