import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Voice } from '../api/types';
import { CardUploadStatus } from '../cards/CardUploadStatus';
import { Text } from '../components/Text';
import { getDownloadStatus } from '../media/downloadStatus';
import { formatDuration, formatPosition } from '../media/formats';
import { useAttachmentWidth } from '../media/MessageAttachments';
import { isQueued, type TimelineMessage } from '../messages/timelineRows';
import { useNativeModules } from '../native/NativeModulesContext';
import { spacing } from '../theme';
import { getContentSource } from '../transfers/mediaItem';
import { useAttachmentFile } from '../transfers/useAttachmentFile';
import { PlaybackControls } from './PlaybackControls';
import { getPlaybackKey, usePlayback } from './usePlayback';

/** A larger recording is downloaded when the user plays it. */
const AUTO_DOWNLOAD_MAX_BYTES = 512 * 1024;

interface VoiceBodyProps {
  message: TimelineMessage;
  voice: Voice;
  /** The time and delivery state of the message. */
  status?: ReactNode;
}

/** The content of the bubble of a sent or queued voice message. */
export function VoiceBody({ message, voice, status }: VoiceBodyProps) {
  const { t } = useTranslation();
  const { files } = useNativeModules();
  const width = useAttachmentWidth();
  const playbackKey = getPlaybackKey(message);
  const playback = usePlayback(playbackKey);
  const stagedFile = isQueued(message) ? message.files?.[0] : undefined;
  const attachment = (isQueued(message) ? message.forwardedFrom : message)?.attachments?.[0];
  const file = useAttachmentFile(attachment && getContentSource(attachment), {
    enabled: attachment !== undefined && attachment.bytes <= AUTO_DOWNLOAD_MAX_BYTES,
  });

  async function loadUri() {
    return stagedFile ? files.getUri(stagedFile.path) : (await file.download()).uri;
  }

  function getPlaybackStatus() {
    if (!playback || playback.status === 'loading') return undefined;
    if (playback.status === 'failed') {
      return { text: t('voice.playbackFailed'), color: 'danger' } as const;
    }
    const duration = formatDuration(voice.durationMs / 1000);
    const text = `${formatPosition(playback.positionMs)} / ${duration}`;
    return { text, color: 'textMuted' } as const;
  }

  const note = getDownloadStatus(file, t) ?? getPlaybackStatus();
  return (
    <View style={[styles.body, { width }]}>
      <PlaybackControls
        playbackKey={playbackKey}
        voice={voice}
        loadUri={loadUri}
        hasLoadError={file.error !== null}
      />
      {stagedFile && isQueued(message) && !message.errorCode && (
        <CardUploadStatus entryId={message.id} />
      )}
      <View style={styles.footer}>
        {note && (
          <Text variant="caption" weight="medium" color={note.color} style={styles.note}>
            {note.text}
          </Text>
        )}
        {status}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { margin: spacing.xs, paddingVertical: spacing.xs, paddingLeft: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  note: { flex: 1, fontVariant: ['tabular-nums'] },
});
