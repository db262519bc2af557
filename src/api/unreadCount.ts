/** The contract's `Room.unreadCount` stops at this value, which means that many or more. */
export const MAX_UNREAD_COUNT = 1000;

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? `${count}` : `${MAX_UNREAD_COUNT - 1}+`;
}
