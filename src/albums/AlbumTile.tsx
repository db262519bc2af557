import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Album } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { createThemedStyles, opacities, radii, spacing } from '../theme';
import { useQueuedPhotos } from '../work/useAlbums';

interface AlbumTileProps {
  album: Album;
  size: number;
  onPress: () => void;
}

export function AlbumTile({
  album: { id, name, photoCount, cover },
  size,
  onPress,
}: AlbumTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const unsentCount = useQueuedPhotos(id).length;
  const countLabel =
    photoCount > 0 ? t('albums.photoCount', { count: photoCount }) : t('albums.photos.emptyTitle');
  const unsentLabel = unsentCount > 0 && t('albums.unsent.count', { count: unsentCount });
  return (
    <Pressable
      role="button"
      aria-label={[name, countLabel, unsentLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <View style={[styles.cover, { width: size, height: size }]}>
        {cover ? (
          <AttachmentThumbnail attachment={cover} size={size} />
        ) : (
          <Icon icon={Images} color="textMuted" size={40} />
        )}
      </View>
      <Text weight="semiBold" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="secondary" color="textMuted">
        {countLabel}
      </Text>
      {unsentLabel && (
        <Text variant="secondary" weight="medium" color="warning">
          {unsentLabel}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { opacity: opacities.pressed },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
