import { useNavigation } from '@react-navigation/native';

import type { Attachment, Message } from '../api/types';
import type { SafetyTarget } from '../safety/safetyTarget';

/** What the viewer shows and offers beside one attachment. */
export interface ViewerDetails {
  caption?: string;
  /** Whom Block and Report concern. */
  source?: SafetyTarget;
  /** When the user in `source` sent the attachment. */
  sentAt?: string;
}

export function getMessageDetails({ id, senderId, createdAt }: Message): ViewerDetails {
  return { source: { userId: senderId, messageId: id }, sentAt: createdAt };
}

/** Returns a function that opens photos and videos full screen, starting at `initialIndex`. */
export function useMediaViewer() {
  const navigation = useNavigation();
  return (attachments: Attachment[], initialIndex: number, details?: ViewerDetails[]) => {
    const attachment = attachments[initialIndex];
    if (attachments.length === 1 && attachment?.kind === 'video') {
      navigation.navigate('Video', { attachment, details: details?.[0] });
    } else {
      navigation.navigate('MediaViewer', { attachments, initialIndex, details });
    }
  };
}
