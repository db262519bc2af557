import type { TFunction } from 'i18next';

import type { MessagePreview } from '../api/types';
import { getAttachmentSummary } from '../media/attachmentSummary';
import { getMentionLabel } from '../mentions/mentionLabel';
import { splitText, type RangedText } from './textSegments';
import { isQueued, type TimelineMessage } from './timelineRows';
import type { UserNames } from './useUserNames';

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
  const files = (isQueued(message) ? message.files : message.attachments) ?? [];
  return getAttachmentSummary(files[0], files.length, t);
}

/** Returns one line that stands for a message in the chat list, a quote, the pin or a sheet. */
export function getPreviewText(
  message: TimelineMessage | MessagePreview,
  userNames: UserNames,
  t: TFunction
): string {
  if ('deletedForAll' in message && message.deletedForAll) return t('chat.message.deleted');
  const text = formatSingleLine(resolveMentions(message, userNames, t));
  return text || summarizeAttachments(message, t);
}
