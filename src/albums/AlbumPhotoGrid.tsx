import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Album, AlbumPhoto } from '../api/types';
import { IconButton } from '../components/IconButton';
import { Sheet, SheetAction } from '../components/Sheet';
import { Text } from '../components/Text';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { MediaTile } from '../media/MediaTile';
import type { QueuedAlbumPhoto } from '../outbox/entries';
import { useEditPermission } from '../rooms/useEditPermission';
import { sizes, spacing } from '../theme';
import { useDeleteAlbumPhoto } from '../work/useAlbums';
import { QueuedPhotoTile } from './QueuedPhotoTile';
import { TileGrid } from './TileGrid';

interface AlbumPhotoGridProps {
  album: Album;
  photos: AlbumPhoto[];
  /** Shown before `photos`. */
  queuedPhotos: QueuedAlbumPhoto[];
  onOpenPhoto: (photoId: string) => void;
}

export function AlbumPhotoGrid({ album, photos, queuedPhotos, onOpenPhoto }: AlbumPhotoGridProps) {
  const { roomId } = album;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useEditPermission(roomId);
  const deletePhoto = useDeleteAlbumPhoto(roomId);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const [selectedPhoto, setSelectedPhoto] = useState<AlbumPhoto>();

  function confirmRemoval({ id }: AlbumPhoto) {
    requestConfirmation({
      title: t('albums.photos.removeTitle'),
      message: t('albums.photos.removeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => deletePhoto.mutateAsync(id),
    });
  }

  function renderPhoto(photo: AlbumPhoto, index: number, tileSize: number) {
    return (
      <>
        <MediaTile
          item={photo.attachment}
          index={index}
          itemCount={photos.length}
          width={tileSize}
          height={tileSize}
          onPress={() => onOpenPhoto(photo.id)}
        />
        <View style={styles.captionRow}>
          <Text
            variant="secondary"
            color={photo.caption ? 'text' : 'textMuted'}
            numberOfLines={2}
            style={styles.caption}
          >
            {photo.caption || t('albums.caption.none')}
          </Text>
          {canEdit(photo.authorId, album.authorId) && (
            <View style={styles.options}>
              <IconButton
                icon={EllipsisVertical}
                color="textMuted"
                label={t('albums.photos.options', { position: index + 1 })}
                onPress={() => setSelectedPhoto(photo)}
              />
            </View>
          )}
        </View>
      </>
    );
  }

  return (
    <>
      <TileGrid
        items={[...queuedPhotos, ...photos]}
        renderTile={(item, index, tileSize) =>
          'kind' in item ? (
            <QueuedPhotoTile entry={item} size={tileSize} />
          ) : (
            renderPhoto(item, index - queuedPhotos.length, tileSize)
          )
        }
      />
      {selectedPhoto && (
        <Sheet visible title={selectedPhoto.caption} onClose={() => setSelectedPhoto(undefined)}>
          <SheetAction
            icon={Pencil}
            title={t('albums.caption.edit')}
            onPress={() => navigation.navigate('PhotoCaption', { roomId, photo: selectedPhoto })}
          />
          <SheetAction
            destructive
            icon={Trash}
            title={t('media.photo.remove')}
            onPress={() => confirmRemoval(selectedPhoto)}
          />
        </Sheet>
      )}
      {confirmationDialog}
    </>
  );
}

const styles = StyleSheet.create({
  captionRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  options: { marginRight: -spacing.md },
});
