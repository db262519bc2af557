import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlbumPicker } from '../albums/AlbumPicker';
import { PhotoSelector } from '../albums/PhotoSelector';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { useToast } from '../components/Toast';
import { useCloseScreen } from '../components/useCloseScreen';
import { getErrorMessage } from '../i18n/errors';
import type { RootScreenProps } from '../navigation/routes';
import { ContentFallback } from '../rooms/ContentFallback';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { spacing } from '../theme';
import { useAlbums, useSaveToAlbum } from '../work/useAlbums';

/** Adds the photos of a message to one of its room's albums. */
export function SaveToAlbumScreen({ navigation, route }: RootScreenProps<'SaveToAlbum'>) {
  const { roomId, photos, albumId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const albumsQuery = useAlbums(roomId);
  const saving = useSaveToAlbum(roomId);
  const [attachmentIds, setAttachmentIds] = useState([...new Set(photos.map(photo => photo.id))]);
  const album = albumsQuery.data?.find(({ id }) => id === albumId);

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

  return (
    <RoomToolFrame roomId={roomId} title={t('albums.saving.title')}>
      <PhotoSelector photos={photos} selectedIds={attachmentIds} onChange={setAttachmentIds} />
      {albumsQuery.data ? (
        <>
          <AlbumPicker
            albums={albumsQuery.data}
            selectedId={albumId}
            onSelect={id => navigation.setParams({ albumId: id })}
            onCreate={() => navigation.navigate('AlbumName', { roomId, photos })}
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
      ) : (
        <ContentFallback query={albumsQuery} />
      )}
    </RoomToolFrame>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
