import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { createThemedStyles, spacing } from '../theme';
import { ChatChecklist } from './ChatChecklist';

interface ChatPickerProps {
  /** Shown above the search field. */
  header?: ReactNode;
  isSending?: boolean;
  error?: string;
  onSend: (roomIds: string[]) => void;
}

/** Fills a `Screen` below its header with a selection of chats and the Send button. */
export function ChatPicker({ header, isSending, error, onSend }: ChatPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [roomIds, setRoomIds] = useState<string[]>([]);
  const count = roomIds.length;

  function toggleRoom(roomId: string) {
    setRoomIds(ids => (ids.includes(roomId) ? ids.filter(id => id !== roomId) : [...ids, roomId]));
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      {header}
      <View style={styles.fill}>
        <ChatChecklist selectedIds={roomIds} onToggle={toggleRoom} />
      </View>
      <View style={styles.footer}>
        <FieldError message={error} />
        <Button
          icon={SendHorizontal}
          label={count === 0 ? t('sharing.send') : t('sharing.sendToCount', { count })}
          disabled={count === 0}
          loading={isSending}
          onPress={() => onSend(roomIds)}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
