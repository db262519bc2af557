import { useNavigation } from '@react-navigation/native';

import type { Attachment, Message } from '../api/types';
import type { SafetyTarget } from '../safety/safetyTarget';

/** What the viewer shows and offers beside one attachment. */
export interface ViewerDetails {
  caption?: string;
  /** Whom Block and Report concern. */
  source?: SafetyTarget;
}

export function getMessageDetails({ id, senderId }: Message): ViewerDetails {
  return { source: { userId: senderId, messageId: id } };
}

/** Returns a function that opens photos and videos full screen, starting at `initialIndex`. */
export function useMediaViewer() {
  const navigation = useNavigation();
  return (attachments: Attachment[], initialIndex: number, details?: ViewerDetails[]) => {
    const attachment = attachments[initialIndex];
    if (attachments.length === 1 && attachment?.kind === 'video') {
      navigation.navigate('Video', { attachment, source: details?.[0]?.source });
    } else {
      navigation.navigate('MediaViewer', { attachments, initialIndex, details });
    }
  };
}
