import { useState } from 'react';

import type { TimelineRow } from '../messages/timelineRows';

/**
 * Returns the index at which a message list opens: that of the unread separator. The separator
 * can arrive after cached rows are displayed; it is ignored once `keepPosition` has been called.
 */
export function useInitialRowIndex(rows: TimelineRow[]) {
  const [position, setPosition] = useState<'undecided' | 'unread' | 'kept'>('undecided');
  const separatorIndex = rows.findIndex(row => row.type === 'unread');
  if (position === 'undecided' && separatorIndex >= 0) setPosition('unread');

  function keepPosition() {
    if (position === 'undecided') setPosition('kept');
  }

  const opensAtUnread = position === 'unread' && separatorIndex >= 0;
  return { initialIndex: opensAtUnread ? separatorIndex : undefined, keepPosition };
}
