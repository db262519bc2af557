import { RefusedEntryNotice } from '../cards/RefusedEntryNotice';
import { UnsentBadge } from '../cards/UnsentBadge';
import { RefusalNotice } from '../chat/RefusalNotice';
import { HandoverFacts } from '../handovers/HandoverFacts';
import type { QueuedHandoverStep, QueuedMessage, QueuedTick } from '../outbox/entries';
import { useCurrentUser } from '../session/useSession';
import { TaskFrame } from './TaskFrame';

interface OutboxCardProps {
  /** An unsent handover or approval request, or a refused step or tick. */
  entry: QueuedMessage | QueuedHandoverStep | QueuedTick;
}

export function OutboxCard({ entry }: OutboxCardProps) {
  const { id, roomId, errorCode } = entry;
  const frameProps = {
    roomId,
    senderId: useCurrentUser().id,
    badge: <UnsentBadge isRefused={Boolean(errorCode)} />,
  };

  if (entry.kind !== 'message') {
    return (
      <TaskFrame
        {...frameProps}
        type={entry.kind === 'tick' ? 'checklist' : 'handover'}
        title={entry.title}
      >
        <RefusedEntryNotice entry={entry} />
      </TaskFrame>
    );
  }
  return (
    <TaskFrame {...frameProps} type={entry.handover ? 'handover' : 'approval'} title={entry.text}>
      {entry.handover && <HandoverFacts handover={entry.handover} />}
      {errorCode && <RefusalNotice entryId={id} errorCode={errorCode} />}
    </TaskFrame>
  );
}
