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
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
