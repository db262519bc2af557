import type { Task } from '../api/types';
import type { OutboxEntry } from '../outbox/entries';
import { applyQueuedSteps, isOverdue, isUnsent } from './handovers';

export interface TaskItem extends Task {
  isOverdue: boolean;
  /** Whether a confirmation or a step of the task is in the outbox. */
  isQueued: boolean;
  /** Whether the user still has to act once the server has the outbox. */
  needsAction: boolean;
}

/** Returns `task` with what the outbox of `userId` holds for it. `handover` stays the server's. */
export function createTaskItem(
  task: Task,
  outbox: OutboxEntry[],
  userId: string,
  nowMs: number
): TaskItem {
  const { type, group, message, handover } = task;
  const entries = outbox.filter(entry => 'messageId' in entry && entry.messageId === message.id);
  if (type !== 'handover' || !handover) {
    const isQueued = type === 'important' && entries.some(({ kind }) => kind === 'confirmation');
    return { ...task, isOverdue: false, isQueued, needsAction: group === 'for_me' && !isQueued };
  }
  const steps = entries.filter(entry => entry.kind === 'handoverStep');
  const expected = applyQueuedSteps(handover, steps, userId);
  const isAssigneeTurn = expected.assigneeId === userId && expected.assigneeActions.length > 0;
  const isSenderTurn = message.senderId === userId && expected.state === 'declined';
  return {
    ...task,
    isOverdue: isOverdue(expected, nowMs),
    isQueued: steps.some(entry => isUnsent(entry, handover)),
    needsAction: isAssigneeTurn || isSenderTurn,
  };
}

function getDueTime({ handover }: TaskItem): number {
  return Date.parse(handover?.dueAt ?? '');
}

/** Orders overdue handovers first, the longest overdue at the top, and then the newest tasks. */
export function compareTasks(first: TaskItem, second: TaskItem): number {
  return (
    Number(second.isOverdue) - Number(first.isOverdue) ||
    (first.isOverdue ? getDueTime(first) - getDueTime(second) : 0) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
    (first.id < second.id ? -1 : 1)
  );
}
