import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueuedPhotoStatus } from '../albums/QueuedPhotoStatus';
import { CardText } from '../cards/CardText';
import { ListCard } from '../cards/ListCard';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import type { QueuedAlbumPhoto } from '../outbox/entries';
import { spacing } from '../theme';

const THUMBNAIL_SIZE = 64;

/** A refused album photo, whose album or room may be gone. */
export function RefusedPhotoCard({ entry }: { entry: QueuedAlbumPhoto }) {
  const { t } = useTranslation();
  const title = t('albums.unsent.title', { name: entry.albumName });
  return (
    <ListCard label={title}>
      <View style={styles.row}>
        <AttachmentThumbnail attachment={entry.files[0]} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <Text variant="lead" weight="semiBold">
            {title}
          </Text>
          <CardText text={entry.caption} />
        </View>
      </View>
      <QueuedPhotoStatus entry={entry} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
