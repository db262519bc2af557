import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import type { QueuedAlbumPhoto } from '../outbox/entries';
import { createThemedStyles, radii, spacing } from '../theme';
import { QueuedPhotoStatus } from './QueuedPhotoStatus';

export function QueuedPhotoTile({ entry, size }: { entry: QueuedAlbumPhoto; size: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View accessible role="img" aria-label={t('albums.unsent.label')} style={styles.photo}>
        <AttachmentThumbnail attachment={entry.files[0]} size={size} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={[styles.badge, entry.errorCode && styles.refusedBadge]}>
            {entry.errorCode ? (
              <Icon icon={CircleAlert} color="onAccent" />
            ) : (
              <Icon icon={Clock} color="onScrim" />
            )}
          </View>
        </View>
      </View>
      {entry.caption !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {entry.caption}
        </Text>
      )}
      <QueuedPhotoStatus entry={entry} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { overflow: 'hidden', marginBottom: spacing.xs, borderRadius: radii.photo },
  overlay: { alignItems: 'center', justifyContent: 'center' },
  badge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.scrim },
  refusedBadge: { backgroundColor: colors.danger },
}));
