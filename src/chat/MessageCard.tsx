import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApprovalActions } from '../approvals/ApprovalActions';
import { ApprovalBadge } from '../approvals/ApprovalBadge';
import { ApprovalLog } from '../approvals/ApprovalLog';
import { CardAttachments } from '../cards/CardAttachments';
import { CardHeader } from '../cards/CardHeader';
import { CardText } from '../cards/CardText';
import { CardUploadStatus } from '../cards/CardUploadStatus';
import { UnsentBadge } from '../cards/UnsentBadge';
import { Text } from '../components/Text';
import { HandoverCard } from '../handovers/HandoverCard';
import { ImportantFooter } from '../important/ImportantFooter';
import { isQueued, type TimelineMessage } from '../messages/timelineRows';
import { useCurrentUser } from '../state/useSession';
import { spacing } from '../theme';

interface MessageCardProps {
  message: TimelineMessage;
  status: ReactNode;
  onLongPress?: () => void;
}

/** The inside of a handover's or an approval request's bubble. */
export function MessageCard({ message, status, onLongPress }: MessageCardProps) {
  const currentUserId = useCurrentUser().id;
  const { id: messageId, roomId, handover, approval } = message;
  const isUnsent = isQueued(message);
  const target = { roomId, messageId, senderId: isUnsent ? currentUserId : message.senderId };
  const badge = isUnsent ? <UnsentBadge isRefused={Boolean(message.errorCode)} /> : undefined;
  const attachments = (
    <CardAttachments
      items={isUnsent ? message.files : message.attachments}
      source={{ userId: target.senderId, messageId }}
      onLongPress={onLongPress}
    />
  );
  return (
    <>
      <View style={styles.card}>
        {handover && (
          <HandoverCard
            target={target}
            handover={handover}
            attachments={attachments}
            badge={badge}
            onLongPress={onLongPress}
          />
        )}
        {approval && (
          <>
            <CardHeader type="approval">
              {badge ?? <ApprovalBadge approval={approval} />}
            </CardHeader>
            <Text variant="lead" weight="semiBold">
              {approval.subject}
            </Text>
            <CardText
              text={approval.description}
              links={approval.descriptionLinks}
              onLongPress={onLongPress}
            />
            {attachments}
            <ApprovalLog approval={approval} />
            {!isUnsent && <ApprovalActions target={target} approval={approval} />}
          </>
        )}
        {isUnsent && message.files && !message.errorCode && (
          <CardUploadStatus entryId={messageId} />
        )}
        {status}
      </View>
      {!isUnsent && message.importance && (
        <ImportantFooter message={message} importance={message.importance} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
});
