import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { ForwardedLabel } from '../forwarding/ForwardedLabel';
import { LinkNotice } from '../links/LinkNotice';
import { selectNoticeLinks } from '../links/linkWarnings';
import { MessageAttachments, QueuedAttachments } from '../media/MessageAttachments';
import {
  hasAttachments,
  isForwarded,
  isQueued,
  type TimelineMessage,
} from '../messages/timelineRows';
import { sizes, spacing } from '../theme';
import { VoiceBody } from '../voice/VoiceBody';
import { MessageQuote } from './MessageQuote';
import { MessageText } from './MessageText';

export const ATTACHMENT_INSET = spacing.xs;

interface MessageBodyProps {
  message: TimelineMessage;
  /** Follows a short text on its line, and wraps below a long one. */
  status?: ReactNode;
  onLongPress?: () => void;
}

/** Selects the content of a bubble or card by what the message holds. */
export function MessageBody(props: MessageBodyProps) {
  const { message, status, onLongPress } = props;
  return (
    <>
      {isForwarded(message) && <ForwardedLabel />}
      {message.replyTo && <MessageQuote preview={message.replyTo} onLongPress={onLongPress} />}
      {message.voice ? (
        <VoiceBody message={message} voice={message.voice} status={status} />
      ) : (
        <TextBody {...props} />
      )}
    </>
  );
}

/** A text and the attachments above it. */
function TextBody({ message, status, onLongPress }: MessageBodyProps) {
  const sentMessage = isQueued(message) ? undefined : message;
  const followsBlock =
    hasAttachments(message) || message.replyTo !== undefined || isForwarded(message);
  const noticeLinks = selectNoticeLinks(sentMessage?.links ?? []);
  return (
    <>
      {hasAttachments(message) && (
        <View style={styles.attachments}>
          {isQueued(message) ? (
            <QueuedAttachments message={message} />
          ) : (
            <MessageAttachments message={message} onLongPress={onLongPress} />
          )}
        </View>
      )}
      <View style={[styles.caption, followsBlock && styles.captionAfterBlock]}>
        <View style={styles.line}>
          {sentMessage?.deletedForAll && <DeletedLabel />}
          {message.text ? <MessageText content={message} onLongPress={onLongPress} /> : null}
          {noticeLinks.length === 0 && status}
        </View>
        {noticeLinks.map(link => (
          <LinkNotice key={link.start} link={link} />
        ))}
        {noticeLinks.length > 0 && status}
      </View>
    </>
  );
}

function DeletedLabel() {
  const { t } = useTranslation();
  return (
    <View style={styles.deleted}>
      <Icon icon={Ban} color="textMuted" size={sizes.smallIcon} />
      <Text color="textMuted">{t('chat.message.deleted')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { padding: ATTACHMENT_INSET, paddingBottom: 0 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  captionAfterBlock: { paddingTop: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  deleted: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
