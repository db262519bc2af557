import { StyleSheet, View } from 'react-native';

import type { Message } from '../api/types';
import { Sheet } from '../components/Sheet';
import { spacing } from '../theme';
import { ConfirmationList } from './ConfirmationList';
import { ConfirmationMeter } from './ConfirmationMeter';

interface ConfirmationsSheetProps {
  /** `undefined` while the sheet is closed. */
  message: Message | undefined;
  onClose: () => void;
}

export function ConfirmationsSheet({ message, onClose }: ConfirmationsSheetProps) {
  if (!message?.importance) return null;
  return (
    <Sheet visible onClose={onClose}>
      <View style={styles.header}>
        <ConfirmationMeter variant="heading" progress={message.importance.progress} />
      </View>
      <ConfirmationList roomId={message.roomId} messageId={message.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
