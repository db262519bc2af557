import type { Handover } from '../api/types';
import type { CardTarget } from '../cards/cardTarget';
import { HandoverActions } from '../handovers/HandoverActions';
import { HandoverBadge } from '../handovers/HandoverBadge';
import { HandoverFacts } from '../handovers/HandoverFacts';
import { HandoverHistory } from '../handovers/HandoverHistory';
import { useHandover } from '../work/useHandover';
import { TaskFrame } from './TaskFrame';

interface HandoverTaskProps {
  target: CardTarget;
  seq: number;
  handover: Handover;
}

export function HandoverTask({ target, seq, handover: serverHandover }: HandoverTaskProps) {
  const { handover, queuedSteps } = useHandover(target.messageId, serverHandover);
  const showsLatestStep = queuedSteps.length > 0 || handover.state === 'declined';
  return (
    <TaskFrame
      type="handover"
      roomId={target.roomId}
      senderId={target.senderId}
      seq={seq}
      title={handover.title}
      badge={<HandoverBadge handover={handover} />}
    >
      <HandoverFacts handover={handover} />
      {showsLatestStep && (
        <HandoverHistory steps={handover.steps.slice(-1)} queuedSteps={queuedSteps} />
      )}
      <HandoverActions target={target} handover={handover} />
    </TaskFrame>
  );
}
