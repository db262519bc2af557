import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../api/types';
import { Icon } from '../components/Icon';
import { useReadCount } from '../rooms/useReadReceipts';

/** The chat list's mark on a message that has been read. */
export function ReadTick({ message }: { message: Message }) {
  const { t } = useTranslation();
  if (useReadCount(message) === 0) return null;
  return (
    <View role="img" aria-label={t('receipts.read')}>
      <Icon icon={CheckCheck} color="accent" size={18} />
    </View>
  );
}
