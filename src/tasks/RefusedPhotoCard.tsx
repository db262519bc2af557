import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '../cards/CardText';
import { ListCard } from '../cards/ListCard';
import { RefusalNotice } from '../chat/RefusalNotice';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import type { QueuedAlbumPhoto } from '../outbox/entries';
import { spacing } from '../theme';

const THUMBNAIL_SIZE = 64;

/** A refused album photo, whose album or room may be gone. */
export function RefusedPhotoCard({ entry }: { entry: QueuedAlbumPhoto }) {
  const { t } = useTranslation();
  const title = t('albums.unsent.title');
  return (
    <ListCard label={title}>
      <View style={styles.row}>
        <AttachmentThumbnail attachment={entry.files[0]} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <Text variant="lead" weight="semiBold">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {entry.albumName}
          </Text>
          <CardText text={entry.caption} />
        </View>
      </View>
      {entry.errorCode && <RefusalNotice entryId={entry.id} errorCode={entry.errorCode} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
