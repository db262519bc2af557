import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../api/types';
import { Icon } from '../components/Icon';
import { useIsLastMessageRead } from '../rooms/useReadReceipts';

/** The chat list's mark on the user's last message, once another member has read it. */
export function ReadTick({ message }: { message: Message }) {
  const { t } = useTranslation();
  if (!useIsLastMessageRead(message)) return null;
  return (
    <View role="img" aria-label={t('receipts.read')}>
      <Icon icon={CheckCheck} color="accent" size={18} />
    </View>
  );
}
