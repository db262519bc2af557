import type { Message, ReactionType } from '../api/types';

export const REACTION_TYPES: ReactionType[] = [
  'like',
  'love',
  'laugh',
  'surprised',
  'sad',
  'thanks',
];

const FORWARDABLE_KINDS: Message['kind'][] = ['text', 'media', 'file', 'voice'];

export function canEditMessage(message: Message, userId: string): boolean {
  const { kind, senderId, forwarded, importance, deletedForAll } = message;
  return kind === 'text' && senderId === userId && !forwarded && !importance && !deletedForAll;
}

export function canForwardMessage({ kind, deletedForAll }: Message): boolean {
  return FORWARDABLE_KINDS.includes(kind) && !deletedForAll;
}

export function canReactToMessage({ kind, deletedForAll }: Message): boolean {
  return kind !== 'system' && !deletedForAll;
}

export function getUserReaction({ reactions }: Message, userId: string): ReactionType | undefined {
  return reactions?.find(({ userIds }) => userIds.includes(userId))?.type;
}
