import type { FlashListRef } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Room } from '../api/types';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ProfileSheet } from '../contacts/ProfileSheet';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageListSkeleton } from './MessageListSkeleton';
import { QueuedMessageList } from './QueuedMessageList';
import type { TimelineRow } from './timelineRows';
import { useInitialRowIndex } from './useInitialRowIndex';
import { useReadMarking } from './useReadMarking';
import { useTimeline } from './useTimeline';

interface ConversationProps {
  room: Room;
}

/** A room's messages and composer. The composer works while the messages are unavailable. */
export function Conversation({ room }: ConversationProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [profileUserId, setProfileUserId] = useState<string>();
  const timeline = useTimeline(room);
  const { initialIndex, keepPosition } = useInitialRowIndex(timeline.rows);
  useReadMarking(room, timeline.data);

  function renderMessages() {
    if (timeline.error) return <ErrorState error={timeline.error} onRetry={timeline.refetch} />;
    if (!timeline.data) return <MessageListSkeleton />;
    if (timeline.rows.length === 0) {
      return (
        <EmptyState
          icon={MessageSquare}
          title={t('chat.room.emptyTitle')}
          message={t('chat.room.emptyMessage')}
        />
      );
    }
    return (
      <MessageList
        // FlashList scrolls to its initial index only on mount.
        key={initialIndex === undefined ? 'latest' : 'unread'}
        listRef={listRef}
        timeline={timeline}
        initialIndex={initialIndex}
        onDrag={keepPosition}
        onSenderPress={room.type === 'group' ? setProfileUserId : undefined}
      />
    );
  }

  function showSentMessage() {
    keepPosition();
    listRef.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.conversation}>
      {renderMessages()}
      {!timeline.data && <QueuedMessageList roomId={room.id} />}
      <Composer roomId={room.id} onSend={showSentMessage} />
      <ProfileSheet userId={profileUserId} onClose={() => setProfileUserId(undefined)} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
});
