import { useNavigation } from '@react-navigation/native';

import type { Attachment } from '../api/types';

/** Returns a function that opens photos and videos full screen, starting at `initialIndex`. */
export function useMediaViewer() {
  const navigation = useNavigation();
  return (attachments: Attachment[], initialIndex: number) => {
    const attachment = attachments[initialIndex];
    if (attachments.length === 1 && attachment?.kind === 'video') {
      navigation.navigate('Video', { attachment });
    } else {
      navigation.navigate('MediaViewer', { attachments, initialIndex });
    }
  };
}
