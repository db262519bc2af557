/** The server's input limits. Lengths count code points. */
export const LIMITS = {
  emailMaxLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  phoneMaxLength: 40,
  displayNameMaxLength: 40,
  roomNameMaxLength: 200,
  messageTextMaxLength: 10_000,
  groupMaxMembers: 200,
  everyoneMentionMaxMembers: 50,
  attachmentMaxCount: 20,
  fileMaxBytes: 100 * 1024 * 1024,
  videoMaxSeconds: 180,
  voiceMaxSeconds: 300,
  titleMaxLength: 200,
  detailsMaxLength: 10_000,
  commentMaxLength: 2000,
  handoverPhotoMaxCount: 10,
  checklistMaxItems: 500,
  noteBodyMaxLength: 100_000,
  captionMaxLength: 1000,
  searchQueryMaxLength: 200,
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
