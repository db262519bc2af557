import type { Message, Reaction, ReactionType } from '../api/types';
import type { QueuedEdit, QueuedReaction } from '../outbox/entries';
import { getUserReaction } from './messageRules';

/** What makes a message look different on this device than on the server. */
export interface LocalChanges {
  userId: string;
  entries: (QueuedEdit | QueuedReaction)[];
  blockedIds: string[];
}

function omitUsers(reactions: Reaction[], omittedIds: string[]): Reaction[] {
  return reactions
    .map(({ type, userIds }) => ({ type, userIds: userIds.filter(id => !omittedIds.includes(id)) }))
    .filter(({ userIds }) => userIds.length > 0);
}

/** Sets the one reaction of `userId`, or without `type` removes it. */
export function applyReaction(
  message: Message,
  userId: string,
  type: ReactionType | undefined
): Message {
  if (getUserReaction(message, userId) === type) {
    return message;
  }
  const reactions = omitUsers(message.reactions ?? [], [userId]);
  const existing = reactions.find(reaction => reaction.type === type);
  if (existing) {
    existing.userIds.push(userId);
  } else if (type) {
    reactions.push({ type, userIds: [userId] });
  }
  return { ...message, reactions };
}

function applyEdit(message: Message, { text, mentions, editedAt }: QueuedEdit): Message {
  // `links` describe the server's text. The new text has none until the server has screened it.
  return message.text === text ? message : { ...message, text, mentions, editedAt, links: [] };
}

/** Returns `message` itself when no local change affects it. */
export function applyLocalChanges(
  message: Message,
  { userId, entries, blockedIds }: LocalChanges
): Message {
  if (message.deletedForAll) {
    return message;
  }
  const updated = entries
    .filter(entry => entry.messageId === message.id && !entry.errorCode)
    .reduce(
      (current, entry) =>
        entry.kind === 'edit'
          ? applyEdit(current, entry)
          : applyReaction(current, userId, entry.type),
      message
    );
  const { reactions = [] } = updated;
  const hasBlockedReaction = reactions.some(({ userIds }) =>
    userIds.some(id => blockedIds.includes(id))
  );
  return hasBlockedReaction ? { ...updated, reactions: omitUsers(reactions, blockedIds) } : updated;
}
