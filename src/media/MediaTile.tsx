import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, spacing } from '../theme';
import type { MediaItem } from '../transfers/mediaItem';
import { formatDuration } from './formats';
import type { Size } from './gridLayout';
import { MediaImage } from './MediaImage';
import { PlayBadge } from './PlayBadge';
import { usePreviewImage } from './usePreviewImage';

const MAX_PLAY_BADGE_SIZE = 52;

interface MediaTileProps extends Size {
  item: MediaItem;
  index: number;
  itemCount: number;
  /** The number of further items that this tile stands for. */
  overflowCount?: number;
  /** Without it the tile is a static image. */
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A photo, or the poster of a video with its duration. */
export function MediaTile({
  item,
  index,
  itemCount,
  overflowCount = 0,
  width,
  height,
  onPress,
  onLongPress,
}: MediaTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const image = usePreviewImage(item);
  const isVideo = item.kind === 'video';
  const badgeSize = Math.min(MAX_PLAY_BADGE_SIZE, Math.round(width * 0.4));
  const kind = t(isVideo ? 'media.kinds.video' : 'media.kinds.image');

  function handlePress() {
    image.retry();
    onPress?.();
  }

  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={t('media.itemLabel', { kind, position: index + 1, total: itemCount })}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.tile, pressed && onPress && styles.pressed]}
    >
      <MediaImage image={image} width={width} height={height} showsStatus={!isVideo} />
      {isVideo && overflowCount === 0 && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <PlayBadge size={badgeSize} />
        </View>
      )}
      {isVideo && item.durationSec !== undefined && (
        <View style={styles.duration}>
          <Text variant="caption" weight="medium" color="onScrim">
            {formatDuration(item.durationSec)}
          </Text>
        </View>
      )}
      {overflowCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.centered, styles.overflow]}>
          <Text variant="heading" color="onScrim">{`+${overflowCount}`}</Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.photo },
  pressed: { opacity: opacities.pressed },
  centered: { alignItems: 'center', justifyContent: 'center' },
  duration: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  overflow: { backgroundColor: colors.scrim },
}));
