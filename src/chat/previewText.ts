import type { TFunction } from 'i18next';

import type { MessagePreview } from '../api/types';
import { getCallPreview } from '../calls/callText';
import { getGamePreviewText } from '../games/gameStatus';
import { getAttachmentSummary } from '../media/attachmentSummary';
import { getMentionLabel } from '../mentions/mentionLabel';
import { splitText, type RangedText } from '../messages/textSegments';
import { listAttachments, type TimelineMessage } from '../messages/timelineRows';
import type { UserNames } from '../users/useUserNames';

/** More than fits on two lines, and little enough to lay out quickly. */
const MAX_PREVIEW_LENGTH = 200;

export function formatSingleLine(text: string): string {
  return text.trim().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** Returns a text with the present name of each mentioned user. */
export function resolveMentions(content: RangedText, { profiles }: UserNames, t: TFunction) {
  return splitText(content)
    .map(({ text, mention }) =>
      mention
        ? getMentionLabel({ userId: mention.userId, typedText: text }, profiles[mention.userId], t)
        : text
    )
    .join('');
}

function summarizeAttachments(message: TimelineMessage | MessagePreview, t: TFunction): string {
  if ('attachmentCount' in message) {
    return getAttachmentSummary(message.attachment, message.attachmentCount, t);
  }
  const files = listAttachments(message);
  return getAttachmentSummary(files[0], files.length, t);
}

function getCardType(message: TimelineMessage | MessagePreview) {
  if ('seq' in message)
    return message.kind === 'handover' || message.kind === 'approval' ? message.kind : undefined;
  if (message.handover) return 'handover';
  return message.approval ? 'approval' : undefined;
}

/** Returns one line that stands for a message in the chat list, a quote, the pin or a sheet. */
export function getPreviewText(
  message: TimelineMessage | MessagePreview,
  userNames: UserNames,
  t: TFunction
): string {
  if ('deletedForAll' in message && message.deletedForAll) return t('chat.message.deleted');
  if (message.kind === 'call_invite') {
    return getCallPreview('call' in message ? message.call : undefined, userNames.currentUserId, t);
  }
  if (message.kind === 'game') {
    const game = 'game' in message ? message.game : undefined;
    return game ? getGamePreviewText(game, userNames, t) : t('games.label');
  }
  if (message.kind === 'voice' || ('voice' in message && message.voice)) return t('voice.label');
  const text = formatSingleLine(resolveMentions(message, userNames, t));
  const cardType = getCardType(message);
  if (cardType) return `${t(`cards.types.${cardType}`)}: ${text}`;
  return text || summarizeAttachments(message, t);
}
