import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlbumPicker } from '../albums/AlbumPicker';
import { PhotoSelector } from '../albums/PhotoSelector';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { FieldError } from '../components/FieldError';
import { ListSkeleton } from '../components/ListSkeleton';
import { useToast } from '../components/Toast';
import { useCloseScreen } from '../components/useCloseScreen';
import { getErrorMessage } from '../i18n/errors';
import type { RootScreenProps } from '../navigation/routes';
import { RoomErrorState } from '../rooms/RoomErrorState';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { sizes, spacing } from '../theme';
import { useAlbums, useSaveToAlbum } from '../work/useAlbums';

/** Adds the photos of a message to one of its room's albums. */
export function SaveToAlbumScreen({ navigation, route }: RootScreenProps<'SaveToAlbum'>) {
  const { roomId, photos, albumId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const { data: albums, error, refetch } = useAlbums(roomId);
  const saving = useSaveToAlbum(roomId);
  const [attachmentIds, setAttachmentIds] = useState([...new Set(photos.map(photo => photo.id))]);
  const album = albums?.find(({ id }) => id === albumId);

  function savePhotos() {
    if (!album) return;
    saving.mutate(
      { albumId: album.id, attachmentIds },
      {
        onSuccess() {
          showToast(t('albums.saving.saved', { name: album.name }));
          closeScreen();
        },
      }
    );
  }

  function createAlbum() {
    navigation.navigate('AlbumName', { roomId, photos });
  }

  function renderAlbums() {
    if (error) return <RoomErrorState error={error} onRetry={refetch} />;
    if (!albums) return <ListSkeleton avatarSize={sizes.touchTarget} />;
    if (albums.length === 0) {
      return (
        <EmptyState
          icon={Images}
          title={t('albums.empty.title')}
          message={t('albums.empty.message')}
          action={{ label: t('albums.create'), onPress: createAlbum }}
        />
      );
    }
    return (
      <>
        <AlbumPicker
          albums={albums}
          selectedId={albumId}
          onSelect={id => navigation.setParams({ albumId: id })}
          onCreate={createAlbum}
        />
        <View style={styles.footer}>
          <FieldError message={saving.error ? getErrorMessage(saving.error, t) : undefined} />
          <Button
            label={t('albums.saving.submit', { count: attachmentIds.length })}
            disabled={!album || attachmentIds.length === 0}
            loading={saving.isPending}
            onPress={savePhotos}
          />
        </View>
      </>
    );
  }

  return (
    <RoomToolFrame roomId={roomId} title={t('albums.saving.title')}>
      <PhotoSelector photos={photos} selectedIds={attachmentIds} onChange={setAttachmentIds} />
      {renderAlbums()}
    </RoomToolFrame>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
