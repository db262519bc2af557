import { useState } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { CallCard } from '../calls/CallCard';
import { GameCard } from '../games/GameCard';
import { ImportantContent } from '../important/ImportantContent';
import { useAttachmentWidth } from '../media/MessageAttachments';
import { useMessageHandlers } from '../messages/MessageHandlers';
import {
  hasAttachments,
  isImportant,
  isQueued,
  type TimelineMessage,
} from '../messages/timelineRows';
import { useNativeModules } from '../native/NativeModulesContext';
import { createThemedStyles, radii } from '../theme';
import { ATTACHMENT_INSET, MessageBody } from './MessageBody';
import { MessageCard } from './MessageCard';
import { MessageStatus } from './MessageStatus';
import { QueuedMessageSheet } from './QueuedMessageSheet';

const TAIL_RADIUS = 4;
const BORDER_WIDTH = 1;
const CARD_MAX_WIDTH = 400;
const LONG_PRESS_DELAY_MS = 350;
/** Keeps a touch that starts a scroll from dimming the bubble. */
const PRESS_DELAY_MS = 100;

interface MessageBubbleProps {
  message: TimelineMessage;
  isOwn: boolean;
}

export function MessageBubble({ message, isOwn }: MessageBubbleProps) {
  const styles = useStyles();
  const { haptics, shortcuts } = useNativeModules();
  const handlers = useMessageHandlers();
  const attachmentWidth = useAttachmentWidth();
  // An id, because the list recycles this component for other messages.
  const [sheet, setSheet] = useState<{ messageId: string; isVisible: boolean }>();
  const { call, game } = isQueued(message) || message.deletedForAll ? {} : message;
  const isCard = Boolean(message.handover ?? message.approval ?? call ?? game);
  const status = (
    <MessageStatus message={message} showsReceipt={isOwn && !isCard} onOpenActions={openActions} />
  );

  function openActions() {
    if (!isQueued(message)) return handlers?.openActions(message.id);
    haptics.trigger('longPress');
    Keyboard.dismiss();
    setSheet({ messageId: message.id, isVisible: true });
  }

  function renderContent() {
    if (call) return <CallCard call={call} status={status} />;
    if (game) return <GameCard game={game} status={status} />;
    if (isCard) return <MessageCard message={message} status={status} onLongPress={openActions} />;
    if (!isImportant(message))
      return <MessageBody message={message} status={status} onLongPress={openActions} />;
    return (
      <ImportantContent message={message} status={status}>
        <MessageBody message={message} onLongPress={openActions} />
      </ImportantContent>
    );
  }

  return (
    <>
      {/* The links and buttons inside must stay reachable for screen readers. */}
      <Pressable
        accessible={false}
        delayLongPress={LONG_PRESS_DELAY_MS}
        unstable_pressDelay={PRESS_DELAY_MS}
        onLongPress={openActions}
        {...shortcuts.bindSecondaryClick(openActions)}
        style={({ pressed }) => [
          styles.bubble,
          isOwn ? styles.own : styles.incoming,
          isCard && styles.card,
          isImportant(message) && styles.important,
          !isCard &&
            hasAttachments(message) && {
              width: attachmentWidth + 2 * (ATTACHMENT_INSET + BORDER_WIDTH),
            },
          pressed && styles.pressed,
        ]}
      >
        {renderContent()}
      </Pressable>
      {isQueued(message) && sheet?.messageId === message.id && (
        <QueuedMessageSheet
          message={message}
          visible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  bubble: { maxWidth: '100%', borderWidth: BORDER_WIDTH, borderRadius: radii.card },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.accentSoft,
    backgroundColor: colors.accentSoft,
  },
  incoming: {
    borderTopLeftRadius: TAIL_RADIUS,
    borderColor: scheme === 'dark' ? colors.surfaceRaised : colors.border,
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
  },
  card: {
    width: '100%',
    maxWidth: CARD_MAX_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  important: { width: '100%', borderColor: colors.warning, backgroundColor: colors.surface },
  pressed: { opacity: 0.85 },
}));
