import { createContext, useContext } from 'react';

import type { Link } from '../api/types';

/** What the parts of a message can ask of its room. The object is stable, so rows stay memoised. */
export interface MessageHandlers {
  openActions: (messageId: string) => void;
  openConfirmations: (messageId: string) => void;
  openReactions: (messageId: string) => void;
  /** Absent in a direct room, which has one possible reader. */
  openReaders?: (messageId: string) => void;
  openLink: (link: Link) => void;
  openMention: (userId: string) => void;
  jumpToMessage: (seq: number) => void;
}

export const MessageHandlersContext = createContext<MessageHandlers | undefined>(undefined);

/** Returns `undefined` for queued messages that are displayed without their room. */
export function useMessageHandlers(): MessageHandlers | undefined {
  return useContext(MessageHandlersContext);
}
