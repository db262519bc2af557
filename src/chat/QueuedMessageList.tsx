import { ScrollView, StyleSheet } from 'react-native';

import { useQueuedMessages } from '../outbox/useOutbox';
import { useCurrentUser } from '../state/useSession';
import { spacing } from '../theme';
import { MessageRow } from './MessageRow';

interface QueuedMessageListProps {
  roomId: string;
}

/** A room's unsent messages, for when its history cannot be displayed. */
export function QueuedMessageList({ roomId }: QueuedMessageListProps) {
  const currentUserId = useCurrentUser().id;
  const queuedMessages = useQueuedMessages(roomId);
  if (queuedMessages.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {queuedMessages.map(message => (
        <MessageRow
          key={message.id}
          message={message}
          senderId={currentUserId}
          isFirstInGroup={false}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  content: { paddingBottom: spacing.md },
});
