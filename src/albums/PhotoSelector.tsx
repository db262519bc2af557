import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { Attachment } from '../api/types';
import { Checkbox } from '../components/Checkbox';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { opacities, spacing } from '../theme';

const THUMBNAIL_SIZE = 84;

interface PhotoSelectorProps {
  photos: Attachment[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function PhotoSelector({ photos, selectedIds, onChange }: PhotoSelectorProps) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.content}>
      {photos.map((photo, index) => {
        const isSelected = selectedIds.includes(photo.id);
        return (
          <Pressable
            key={index}
            role="checkbox"
            aria-label={t('albums.saving.photo', { position: index + 1 })}
            aria-checked={isSelected}
            onPress={() =>
              onChange(
                isSelected ? selectedIds.filter(id => id !== photo.id) : [...selectedIds, photo.id]
              )
            }
            style={({ pressed }) => pressed && styles.pressed}
          >
            <View style={!isSelected && styles.unselected}>
              <AttachmentThumbnail attachment={photo} size={THUMBNAIL_SIZE} />
            </View>
            <View style={styles.checkbox}>
              <Checkbox checked={isSelected} />
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, padding: spacing.lg },
  pressed: { opacity: opacities.pressed },
  unselected: { opacity: opacities.disabled },
  checkbox: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
