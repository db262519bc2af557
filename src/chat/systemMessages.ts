import type { TFunction } from 'i18next';

import type { Message } from '../api/types';
import type { UserNames } from '../users/useUserNames';

const MAX_LISTED_NAME_COUNT = 3;

function formatTargets(userIds: string[], { currentUserId, getName }: UserNames, t: TFunction) {
  const otherNames = userIds.filter(userId => userId !== currentUserId).map(getName);
  const allNames = userIds.includes(currentUserId)
    ? [t('chat.system.youAsTarget'), ...otherNames]
    : otherNames;
  const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = allNames.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('chat.system.moreTargets', { names, count }) : names;
}

/** Returns a system message as a sentence. A code newer than the app gets a generic sentence. */
export function formatSystemMessage(message: Message, userNames: UserNames, t: TFunction): string {
  const { senderId, system } = message;
  if (!system) return t('chat.system.unknown');
  const targetIds = system.userIds ?? [];

  /** Thai sets names apart with spaces, but not the pronoun for the current user. */
  function padNames(names: string, userIds: string[]) {
    const isPronoun = userIds.every(userId => userId === userNames.currentUserId);
    return isPronoun ? names : t('chat.system.paddedNames', { names });
  }

  return t([`chat.system.${system.code}`, 'chat.system.unknown'], {
    actor: padNames(userNames.getName(senderId), [senderId]),
    targets: padNames(formatTargets(targetIds, userNames, t), targetIds),
    name: system.name,
  }).trim();
}
