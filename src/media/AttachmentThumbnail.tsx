import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '../transfers/mediaItem';
import { FileIcon } from './FileIcon';
import { MediaImage } from './MediaImage';
import { usePreviewImage } from './usePreviewImage';

interface AttachmentThumbnailProps {
  attachment: MediaItem;
  size?: number;
}

/** A small decorative square: the preview image, or the icon of the file's type. */
export function AttachmentThumbnail({ attachment, size = 40 }: AttachmentThumbnailProps) {
  const image = usePreviewImage(attachment);
  if (image.status === 'absent') return <FileIcon fileName={attachment.name} size={size} />;
  return (
    <View style={styles.frame}>
      <MediaImage image={image} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: 6 },
});
