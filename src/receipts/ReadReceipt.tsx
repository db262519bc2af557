import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Message } from '../api/types';
import { Text } from '../components/Text';
import { useMessageHandlers } from '../messages/MessageHandlers';
import { StatusSeparator } from '../messages/StatusSeparator';
import { useReadCount } from '../rooms/useReadReceipts';
import { opacities, sizes, typography } from '../theme';

const HIT_SLOP = (sizes.touchTarget - typography.caption.lineHeight) / 2;

export function ReadReceipt({ message }: { message: Message }) {
  const total = useReadCount(message);
  return total > 0 && <ReadLabel messageId={message.id} total={total} />;
}

/** "Read" in a direct room. In a group, the count, which opens the readers' names. */
function ReadLabel({ messageId, total }: { messageId: string; total: number }) {
  const { t } = useTranslation();
  const openReaders = useMessageHandlers()?.openReaders;
  return (
    <>
      {openReaders ? (
        <Pressable
          role="button"
          aria-label={t('receipts.readers', { total })}
          hitSlop={HIT_SLOP}
          onPress={() => openReaders(messageId)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Text variant="caption" color="textMuted">
            {t('receipts.readCount', { total })}
          </Text>
        </Pressable>
      ) : (
        <Text variant="caption" color="textMuted">
          {t('receipts.read')}
        </Text>
      )}
      <StatusSeparator />
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
