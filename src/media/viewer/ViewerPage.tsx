import { Image, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import type { Attachment } from '../../api/types';
import { getContentSource } from '../../transfers/mediaItem';
import { useAttachmentFile } from '../../transfers/useAttachmentFile';
import { getAspectRatio, type Size } from '../gridLayout';
import { MediaImage } from '../MediaImage';
import { usePreviewImage } from '../usePreviewImage';

interface ViewerPageProps {
  attachment: Attachment;
  containerSize: Size;
}

/** A photo over its thumbnail, which shows until the photo has loaded; or the poster of a video. */
export function ViewerPage({ attachment, containerSize }: ViewerPageProps) {
  const preview = usePreviewImage(attachment);
  const photo = useAttachmentFile(
    attachment.kind === 'image' ? getContentSource(attachment) : undefined
  );
  const size = fitContainer(getAspectRatio(attachment), containerSize);
  return (
    <View accessible role="img" aria-label={attachment.name} style={size}>
      <MediaImage image={preview} {...size} showsStatus={attachment.kind === 'image'} />
      {photo.uri && (
        // `scale` keeps the full resolution for zooming; Android would otherwise downsample.
        <Image source={{ uri: photo.uri }} resizeMethod="scale" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
