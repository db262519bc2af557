import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Message } from '../api/types';
import { listAttachments } from '../messages/timelineRows';
import type { QueuedMessage } from '../outbox/entries';
import { isVisual } from '../transfers/mediaItem';
import { FileCard } from './FileCard';
import { FileSummary } from './FileSummary';
import { MediaGrid } from './MediaGrid';
import { UploadStatus } from './UploadStatus';
import { getMessageDetails, useMediaViewer } from './useMediaViewer';

const MAX_WIDTH = 280;
/** The sender's avatar, the row's margins and the bubble's padding. */
const HORIZONTAL_MARGIN = 108;

export function useAttachmentWidth(): number {
  return Math.min(MAX_WIDTH, Math.floor(useSafeAreaFrame().width) - HORIZONTAL_MARGIN);
}

interface MessageAttachmentsProps {
  message: Message;
  onLongPress?: () => void;
}

export function MessageAttachments({ message, onLongPress }: MessageAttachmentsProps) {
  const { attachments = [] } = message;
  const width = useAttachmentWidth();
  const openViewer = useMediaViewer();
  if (attachments.length === 0) return null;

  const visuals = attachments.filter(isVisual);
  const files = attachments.filter(attachment => !isVisual(attachment));
  return (
    <View style={{ width }}>
      <MediaGrid
        items={visuals}
        width={width}
        onItemPress={index =>
          openViewer(
            visuals,
            index,
            visuals.map(() => getMessageDetails(message))
          )
        }
        onLongPress={onLongPress}
      />
      {files.map((file, index) => (
        <FileCard key={`${file.id}/${index}`} attachment={file} onLongPress={onLongPress} />
      ))}
    </View>
  );
}

interface QueuedAttachmentsProps {
  message: QueuedMessage;
  onLongPress?: () => void;
}

export function QueuedAttachments({ message, onLongPress }: QueuedAttachmentsProps) {
  const width = useAttachmentWidth();
  const { id, forwardedFrom, errorCode } = message;
  const files = listAttachments(message);
  if (files.length === 0) return null;
  return (
    <View style={{ width }}>
      <MediaGrid items={files.filter(isVisual)} width={width} onLongPress={onLongPress} />
      {files.map((file, index) => !isVisual(file) && <FileSummary key={index} item={file} />)}
      {!errorCode && !forwardedFrom && <UploadStatus entryId={id} />}
    </View>
  );
}
