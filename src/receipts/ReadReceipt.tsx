import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Message } from '../api/types';
import { Text } from '../components/Text';
import { useMessageHandlers } from '../messages/MessageHandlers';
import { StatusSeparator } from '../messages/StatusSeparator';
import { useReadCount } from '../rooms/useReadReceipts';
import { opacities, sizes, typography } from '../theme';

const HIT_SLOP = (sizes.touchTarget - typography.caption.lineHeight) / 2;

/** "Read" in a direct room. In a group, the count, which opens the readers' names. */
export function ReadReceipt({ message }: { message: Message }) {
  const { t } = useTranslation();
  const openReaders = useMessageHandlers()?.openReaders;
  const total = useReadCount(message);
  if (total === 0) return null;
  return (
    <>
      {openReaders ? (
        <Pressable
          role="button"
          aria-label={t('receipts.readers', { total })}
          hitSlop={HIT_SLOP}
          onPress={() => openReaders(message.id)}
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
