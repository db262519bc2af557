import { useIsFocused } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Room } from '../api/types';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ProfileSheet } from '../contacts/ProfileSheet';
import { useOpenRoom } from '../push/useOpenRoom';
import { useProfile } from '../users/useProfiles';
import { usePlaybackCleanup } from '../voice/usePlayback';
import { Composer, type ComposerHandle } from './Composer';
import { MessageInteractions } from './MessageInteractions';
import { MessageList } from './MessageList';
import { MessageListSkeleton } from './MessageListSkeleton';
import { PinBar } from './PinBar';
import { QueuedMessageList } from './QueuedMessageList';
import { useListPosition } from './useListPosition';
import { useReadMarking } from './useReadMarking';
import { useTimeline } from './useTimeline';

const MemoizedProfileSheet = memo(ProfileSheet);

interface ConversationProps {
  room: Room;
  /** The `seq` of the message to open at, instead of the first unread one. */
  initialSeq?: number;
}

/** A room's messages and composer. The composer works while the messages are unavailable. */
export function Conversation({ room, initialSeq }: ConversationProps) {
  const { t } = useTranslation();
  const composerRef = useRef<ComposerHandle>(null);
  const [profileUserId, setProfileUserId] = useState<string>();
  const closeProfile = useCallback(() => setProfileUserId(undefined), []);
  const isPeerDeleted = useProfile(room.peerId)?.deleted;
  const timeline = useTimeline(room);
  const position = useListPosition(timeline, initialSeq);
  useReadMarking(room, timeline.data);
  usePlaybackCleanup(timeline.rows);
  useOpenRoom(useIsFocused() ? room.id : undefined);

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
        key={position.listKey}
        timeline={timeline}
        position={position}
        initialSeenSeq={position.hasJumped ? room.lastReadSeq : timeline.unreadMarker.lastReadSeq}
        onSenderPress={room.type === 'group' ? setProfileUserId : undefined}
      />
    );
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.conversation}>
      {room.pinnedMessage && (
        <PinBar preview={room.pinnedMessage} onPress={position.jumpToMessage} />
      )}
      <MessageInteractions
        room={room}
        messages={timeline.data}
        onJump={position.jumpToMessage}
        onReply={message => composerRef.current?.startReply(message)}
        onEdit={message => composerRef.current?.startEdit(message)}
      >
        {renderMessages()}
        {!timeline.data && <QueuedMessageList roomId={room.id} />}
      </MessageInteractions>
      {isPeerDeleted ? (
        <Banner tone="neutral" icon={UserRoundX} message={t('safety.deletedPeer')} />
      ) : (
        <Composer ref={composerRef} room={room} onSend={position.showLatest} />
      )}
      <MemoizedProfileSheet userId={profileUserId} onClose={closeProfile} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
});
