import { useTranslation } from 'react-i18next';

import { ApprovalActions } from '../approvals/ApprovalActions';
import { ApprovalBadge } from '../approvals/ApprovalBadge';
import { ApprovalLog } from '../approvals/ApprovalLog';
import { CardText } from '../cards/CardText';
import { Text } from '../components/Text';
import { getAttachmentSummary } from '../media/attachmentSummary';
import type { TaskItem } from '../work/useTasks';
import { HandoverTask } from './HandoverTask';
import { ImportantTask } from './ImportantTask';
import { TaskFrame } from './TaskFrame';

export function TaskCard({ task }: { task: TaskItem }) {
  const { t } = useTranslation();
  const { type, group, roomId, message, handover, approval } = task;
  const { id: messageId, senderId, seq, attachment, attachmentCount } = message;
  const target = { roomId, messageId, senderId };

  if (type === 'handover' && handover)
    return <HandoverTask target={target} seq={seq} handover={handover} />;
  if (type !== 'approval' || !approval) return <ImportantTask task={task} />;
  return (
    <TaskFrame
      type="approval"
      roomId={roomId}
      senderId={senderId}
      seq={seq}
      title={approval.subject}
      badge={<ApprovalBadge approval={approval} />}
    >
      {group === 'waiting' ? (
        <ApprovalLog approval={approval} />
      ) : (
        <CardText text={approval.description} links={approval.descriptionLinks} />
      )}
      {group === 'for_me' && attachmentCount > 0 && (
        <Text variant="secondary" color="textMuted">
          {t('tasks.attachments', {
            summary: getAttachmentSummary(attachment, attachmentCount, t),
          })}
        </Text>
      )}
      <ApprovalActions target={target} approval={approval} />
    </TaskFrame>
  );
}
