import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Album } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { createThemedStyles, opacities, radii, spacing } from '../theme';

interface AlbumTileProps {
  album: Album;
  size: number;
  onPress: () => void;
}

export function AlbumTile({ album: { name, photoCount, cover }, size, onPress }: AlbumTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const countLabel = t('albums.photoCount', { count: photoCount });
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${countLabel}`}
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
