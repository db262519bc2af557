import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, spacing } from '../theme';
import type { Size } from './gridLayout';
import type { PreviewImage } from './usePreviewImage';

const MIN_CAPTIONED_WIDTH = 100;

interface MediaImageProps extends Size {
  image: PreviewImage;
  /** False when the caller draws something else at the centre. */
  showsStatus?: boolean;
}

/** A preview image at a fixed size, with its loading, offline and failed states. */
export function MediaImage({ image, width, height, showsStatus = true }: MediaImageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { status, uri, onDecodeError } = image;
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.shimmer]}>
          <Skeleton width={width} height={height} radius={0} />
        </View>
      )}
      {showsStatus && status === 'loading' && (
        <View>
          <Icon icon={ImageIcon} color="textMuted" />
        </View>
      )}
      {status === 'ready' && (
        <Image source={{ uri }} onError={onDecodeError} style={StyleSheet.absoluteFill} />
      )}
      {showsStatus && (status === 'offline' || status === 'failed') && (
        <>
          <Icon icon={status === 'offline' ? CloudOff : ImageOff} color="textMuted" />
          {width >= MIN_CAPTIONED_WIDTH && (
            <Text variant="caption" color="textMuted" align="center" style={styles.caption}>
              {t(`media.download.${status}`)}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mediaPlaceholder,
  },
  shimmer: { opacity: opacities.disabled },
  caption: { padding: spacing.xs },
}));
