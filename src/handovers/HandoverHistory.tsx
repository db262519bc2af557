import type { HandoverStep } from '../api/types';
import { Log } from '../cards/LogEntry';
import type { QueuedHandoverStep } from '../outbox/entries';
import { HandoverStepEntry } from './HandoverStepEntry';

interface HandoverHistoryProps {
  steps: HandoverStep[];
  queuedSteps?: QueuedHandoverStep[];
}

export function HandoverHistory({ steps, queuedSteps = [] }: HandoverHistoryProps) {
  if (steps.length === 0) return null;
  return (
    <Log>
      {steps.map(step => (
        <HandoverStepEntry
          key={step.clientStepId ?? `${step.type}/${step.at}`}
          step={step}
          queuedStep={queuedSteps.find(entry => entry.id === step.clientStepId)}
        />
      ))}
    </Log>
  );
}
