import type { Handover, HandoverAction } from '../api/types';
import type { QueuedHandoverStep } from '../outbox/entries';

type HandoverState = Handover['state'];

const STATE_AFTER_ACTION: Record<HandoverAction, HandoverState> = {
  accept: 'accepted',
  decline: 'declined',
  complete: 'done',
  reassign: 'open',
  cancel: 'cancelled',
};

/** The table of `HandoverAction` in the API contract, for the states that only the outbox holds. */
const ACTIONS_BY_STATE: Record<
  HandoverState,
  Pick<Handover, 'assigneeActions' | 'senderActions'>
> = {
  open: { assigneeActions: ['accept', 'decline'], senderActions: ['reassign', 'cancel'] },
  accepted: { assigneeActions: ['complete', 'decline'], senderActions: ['reassign', 'cancel'] },
  declined: { assigneeActions: [], senderActions: ['reassign', 'cancel'] },
  done: { assigneeActions: [], senderActions: [] },
  cancelled: { assigneeActions: [], senderActions: [] },
};

export function getHandoverActions(
  handover: Handover,
  viewerId: string,
  canManage: boolean
): HandoverAction[] {
  return [
    ...(viewerId === handover.assigneeId ? handover.assigneeActions : []),
    ...(canManage ? handover.senderActions : []),
  ];
}

export function isOverdue({ dueAt, state }: Handover, nowMs: number): boolean {
  return (
    dueAt !== undefined && Date.parse(dueAt) < nowMs && state !== 'done' && state !== 'cancelled'
  );
}

/** A step's event can arrive before the response that removes its outbox entry. */
export function isUnsent(entry: QueuedHandoverStep, handover: Handover): boolean {
  return !entry.errorCode && !handover.steps.some(step => step.clientStepId === entry.id);
}

function applyStep(handover: Handover, entry: QueuedHandoverStep, userId: string): Handover {
  const { id: clientStepId, action: type, tappedAt: at, note, assigneeId } = entry;
  const isAssigneeAction =
    handover.assigneeId === userId && handover.assigneeActions.includes(type);
  if (!isAssigneeAction && !handover.senderActions.includes(type)) {
    return handover;
  }
  const state = STATE_AFTER_ACTION[type];
  return {
    ...handover,
    ...ACTIONS_BY_STATE[state],
    state,
    assigneeId: assigneeId ?? handover.assigneeId,
    steps: [
      ...handover.steps,
      { type, userId, clientStepId, at, receivedAt: at, note, assigneeId },
    ],
  };
}

/** Returns `handover` as it will be once the server has the steps that `userId` queued for it. */
export function applyQueuedSteps(
  handover: Handover,
  entries: QueuedHandoverStep[],
  userId: string
): Handover {
  return entries
    .filter(entry => isUnsent(entry, handover))
    .reduce((current, entry) => applyStep(current, entry, userId), handover);
}
