import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Icon } from '../../components/Icon';
import type { PickedFile } from '../../native/mediaPicker';
import { createThemedStyles, opacities, radii, spacing } from '../../theme';
import { AttachmentThumbnail } from '../AttachmentThumbnail';

const THUMBNAIL_SIZE = 52;
const FRAME_SIZE = THUMBNAIL_SIZE + 8;

interface ThumbnailStripProps {
  files: PickedFile[];
  activeIndex: number;
  onSelect: (index: number) => void;
  onAdd?: () => void;
}

export function ThumbnailStrip({ files, activeIndex, onSelect, onAdd }: ThumbnailStripProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {files.map((file, index) => (
        <Pressable
          key={`${file.uri}/${index}`}
          role="radio"
          aria-label={file.name}
          aria-checked={index === activeIndex}
          onPress={() => onSelect(index)}
          style={({ pressed }) => [
            styles.frame,
            index === activeIndex && styles.active,
            pressed && styles.pressed,
          ]}
        >
          <AttachmentThumbnail attachment={file} size={THUMBNAIL_SIZE} />
        </Pressable>
      ))}
      {onAdd && (
        <Pressable
          role="button"
          aria-label={t('media.preview.add')}
          onPress={() => onAdd()}
          style={({ pressed }) => [styles.frame, styles.add, pressed && styles.pressed]}
        >
          <Icon icon={Plus} color="accent" />
        </Pressable>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.photo,
  },
  active: { borderColor: colors.accent },
  add: { backgroundColor: colors.surfaceRaised },
  pressed: { opacity: opacities.pressed },
}));
