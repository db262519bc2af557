import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessagePreview } from '../api/types';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { getPreviewText } from './previewText';

const THUMBNAIL_SIZE = 40;

interface MessageExcerptProps {
  preview: MessagePreview;
  /** Replaces the sender's name. */
  title?: string;
  lineCount?: number;
}

/** The sender, first words and thumbnail of a message. */
export function MessageExcerpt({ preview, title, lineCount = 1 }: MessageExcerptProps) {
  const { t } = useTranslation();
  const userNames = useUserNames();
  return (
    <View style={styles.excerpt}>
      <View style={styles.text}>
        <Text variant="caption" weight="semiBold" color="accent" numberOfLines={1}>
          {title ?? userNames.getName(preview.senderId)}
        </Text>
        <Text
          variant="secondary"
          color={preview.deletedForAll ? 'textMuted' : 'text'}
          numberOfLines={lineCount}
        >
          {getPreviewText(preview, userNames, t)}
        </Text>
      </View>
      {preview.attachment && preview.kind !== 'voice' && (
        <AttachmentThumbnail attachment={preview.attachment} size={THUMBNAIL_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
