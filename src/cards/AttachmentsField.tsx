import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { FileSummary } from '../media/FileSummary';
import { MediaTile } from '../media/MediaTile';
import { useMediaPicker } from '../media/useMediaPicker';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';
import { isVisual } from '../transfers/mediaItem';
import type { DraftFiles } from './useDraftFiles';

const TILE_SIZE = 76;

interface AttachmentsFieldProps {
  label: string;
  draftFiles: DraftFiles;
  /** Offers documents as well as photos. */
  allowsFiles?: boolean;
}

export function AttachmentsField({
  label,
  draftFiles,
  allowsFiles = false,
}: AttachmentsFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { files, maxCount, refusalMessage, addFiles, removeFile, setCapturing } = draftFiles;
  const { pickMedia, permissionDialog } = useMediaPicker({
    maxCount: maxCount - files.length,
    allowsVideos: false,
    onPicked: pickedFiles => void addFiles(pickedFiles),
    onCapturingChange: setCapturing,
  });
  const photos = files.filter(isVisual);

  const sources = [
    { icon: Camera, label: t('media.sources.camera'), onPress: () => pickMedia('photoCamera') },
    { icon: ImageIcon, label: t('media.sources.gallery'), onPress: () => pickMedia('gallery') },
    ...(allowsFiles
      ? [{ icon: Paperclip, label: t('media.sources.file'), onPress: () => pickMedia('files') }]
      : []),
  ];
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="secondary" weight="semiBold">
          {label}
        </Text>
        <Text variant="secondary" color="textMuted">{`${files.length}/${maxCount}`}</Text>
      </View>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <View key={photo.path}>
              <MediaTile
                item={photo}
                index={index}
                itemCount={photos.length}
                width={TILE_SIZE}
                height={TILE_SIZE}
              />
              <Pressable
                role="button"
                aria-label={t('cards.form.removeFile', { name: photo.name })}
                onPress={() => removeFile(photo)}
                style={({ pressed }) => [styles.removal, pressed && styles.pressed]}
              >
                <View style={styles.removalIcon}>
                  <Icon icon={X} color="onScrim" size={sizes.smallIcon} />
                </View>
              </Pressable>
            </View>
          ))}
        </View>
      )}
      {files
        .filter(file => !isVisual(file))
        .map(file => (
          <FileSummary
            key={file.path}
            item={file}
            trailing={
              <IconButton
                icon={X}
                label={t('cards.form.removeFile', { name: file.name })}
                onPress={() => removeFile(file)}
              />
            }
          />
        ))}
      <FieldError message={refusalMessage} />
      <View style={styles.row}>
        {sources.map(source => (
          <Button
            key={source.label}
            {...source}
            variant="secondary"
            disabled={files.length >= maxCount}
            style={styles.source}
          />
        ))}
      </View>
      {permissionDialog}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  removal: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
  removalIcon: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.scrim },
  source: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
