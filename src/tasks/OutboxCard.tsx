import { RefusedEntryNotice } from '../cards/RefusedEntryNotice';
import { UnsentBadge } from '../cards/UnsentBadge';
import { RefusalNotice } from '../chat/RefusalNotice';
import { HandoverFacts } from '../handovers/HandoverFacts';
import { useCurrentUser } from '../state/useSession';
import type { TaskEntry } from '../work/useRefusedEntries';
import { RefusedPhotoCard } from './RefusedPhotoCard';
import { RefusedTextCard } from './RefusedTextCard';
import { TaskFrame } from './TaskFrame';

interface OutboxCardProps {
  /** An unsent handover or approval request, or a refused step, tick, album photo or text. */
  entry: TaskEntry;
}

export function OutboxCard({ entry }: OutboxCardProps) {
  const { id, roomId, errorCode } = entry;
  const frameProps = {
    roomId,
    senderId: useCurrentUser().id,
    badge: <UnsentBadge isRefused={Boolean(errorCode)} />,
  };

  if (entry.kind === 'albumPhoto') {
    return <RefusedPhotoCard entry={entry} />;
  }
  if (entry.kind === 'edit' || (entry.kind === 'message' && !entry.handover && !entry.approval)) {
    return <RefusedTextCard entry={entry} />;
  }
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
