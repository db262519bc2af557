import { useCallback } from 'react';

import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';

const NO_IDS: string[] = [];

/** Returns the other members who are typing, in the order in which they started. */
export function useTypingUserIds(roomId: string): string[] {
  return useAppSelector(state => state.activity.typingUserIds[roomId] ?? NO_IDS);
}

/** Returns the function to call on each keystroke. It throttles what it sends. */
export function useReportTyping(roomId: string): () => void {
  const { session } = useServices();
  return useCallback(() => session.findEngine()?.activity.reportTyping(roomId), [session, roomId]);
}
