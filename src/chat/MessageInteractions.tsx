import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Message, Room } from '../api/types';
import { useStableCallback } from '../components/useStableCallback';
import { ConfirmationsSheet } from '../important/ConfirmationsSheet';
import { useLinkOpening } from '../links/useLinkOpening';
import { useMentionOpening } from '../mentions/useMentionOpening';
import { MessageHandlersContext, type MessageHandlers } from '../messages/MessageHandlers';
import { useNativeModules } from '../native/NativeModulesContext';
import { ReactionsSheet } from '../reactions/ReactionsSheet';
import { ReadersSheet } from '../receipts/ReadersSheet';
import { MessageActionSheet } from './MessageActionSheet';

interface MessageInteractionsProps {
  room: Room;
  messages: Message[] | undefined;
  onJump: (seq: number) => void;
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
  children: ReactNode;
}

/** Provides the `MessageHandlers` of a room, and renders the sheets and dialogs that they open. */
export function MessageInteractions({
  room,
  messages,
  onJump,
  onReply,
  onEdit,
  children,
}: MessageInteractionsProps) {
  const { haptics } = useNativeModules();
  // Sheets hold an id, so that they follow a message that changes or is deleted while open.
  const [actionsMessageId, setActionsMessageId] = useState<string>();
  const [confirmationsMessageId, setConfirmationsMessageId] = useState<string>();
  const [reactionsMessageId, setReactionsMessageId] = useState<string>();
  const [readersMessageId, setReadersMessageId] = useState<string>();
  const linkOpening = useLinkOpening();
  const openLink = useStableCallback(linkOpening.openLink);
  const openMention = useStableCallback(useMentionOpening());
  const jumpToMessage = useStableCallback(onJump);
  const startReply = useStableCallback(onReply);
  const startEdit = useStableCallback(onEdit);
  const closeActions = useCallback(() => setActionsMessageId(undefined), []);

  const handlers = useMemo<MessageHandlers>(
    () => ({
      openActions(messageId) {
        haptics.trigger('longPress');
        Keyboard.dismiss();
        setActionsMessageId(messageId);
      },
      openConfirmations: setConfirmationsMessageId,
      openReactions: setReactionsMessageId,
      openReaders: room.type === 'group' ? setReadersMessageId : undefined,
      openLink,
      openMention,
      jumpToMessage,
    }),
    [haptics, room.type, openLink, openMention, jumpToMessage]
  );

  function findMessage(messageId: string | undefined) {
    return messageId ? messages?.find(message => message.id === messageId) : undefined;
  }

  const readMessage = findMessage(readersMessageId);
  return (
    <MessageHandlersContext value={handlers}>
      {children}
      <MessageActionSheet
        room={room}
        message={findMessage(actionsMessageId)}
        onReply={startReply}
        onEdit={startEdit}
        onClose={closeActions}
      />
      <ConfirmationsSheet
        message={findMessage(confirmationsMessageId)}
        onClose={() => setConfirmationsMessageId(undefined)}
      />
      <ReactionsSheet
        message={findMessage(reactionsMessageId)}
        onClose={() => setReactionsMessageId(undefined)}
      />
      {readMessage && (
        <ReadersSheet message={readMessage} onClose={() => setReadersMessageId(undefined)} />
      )}
      {linkOpening.linkDialog}
    </MessageHandlersContext>
  );
}
