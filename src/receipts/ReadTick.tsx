import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../api/types';
import { Icon } from '../components/Icon';
import { useKnownReadCount } from '../rooms/useReadReceipts';

/**
 * The chat list's mark on a message that is known to be read. It fetches no markers, which would
 * cost one request for each row after every reconnect.
 */
export function ReadTick({ message }: { message: Message }) {
  const { t } = useTranslation();
  if (useKnownReadCount(message) === 0) return null;
  return (
    <View role="img" aria-label={t('receipts.read')}>
      <Icon icon={CheckCheck} color="accent" size={18} />
    </View>
  );
}
