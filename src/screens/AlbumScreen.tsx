import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotosButton } from '../albums/AddPhotosButton';
import { AlbumMenu } from '../albums/AlbumMenu';
import { AlbumPhotoGrid } from '../albums/AlbumPhotoGrid';
import { TileGridFallback } from '../albums/TileGridFallback';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { useStableCallback } from '../components/useStableCallback';
import { useMediaViewer } from '../media/useMediaViewer';
import type { RootScreenProps } from '../navigation/routes';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useEditPermission } from '../rooms/useEditPermission';
import { useAlbum } from '../work/useAlbums';

export function AlbumScreen({ navigation, route }: RootScreenProps<'Album'>) {
  const { roomId, albumId, photoId: initialPhotoId } = route.params;
  const { t } = useTranslation();
  const query = useAlbum(roomId, albumId);
  const canEdit = useEditPermission(roomId);
  const openViewer = useMediaViewer();
  const { album } = query;
  // Newest first, so that an unsent photo is in view and keeps its position once it is added.
  const photos = [...(query.data?.photos ?? [])].reverse();
  const queuedPhotos = [...query.queuedPhotos].reverse();
  const hasInitialPhoto = photos.some(photo => photo.id === initialPhotoId);

  const openPhoto = useStableCallback((photoId: string) =>
    openViewer(
      photos.map(photo => photo.attachment),
      photos.findIndex(photo => photo.id === photoId),
      photos.map(({ caption, authorId }) => ({ caption, source: { userId: authorId } }))
    )
  );

  useEffect(() => {
    if (!initialPhotoId || !hasInitialPhoto) return;
    navigation.setParams({ photoId: undefined });
    openPhoto(initialPhotoId);
  }, [initialPhotoId, hasInitialPhoto, navigation, openPhoto]);

  function renderContent() {
    if (album && photos.length + queuedPhotos.length > 0) {
      return (
        <>
          {query.error && (
            <Banner icon={ImageOff} tone="neutral" message={t('albums.unsent.othersUnavailable')} />
          )}
          <AlbumPhotoGrid
            album={album}
            photos={photos}
            queuedPhotos={queuedPhotos}
            onOpenPhoto={openPhoto}
          />
        </>
      );
    }
    if (!query.data) return <TileGridFallback query={query} />;
    return (
      <EmptyState
        icon={ImageIcon}
        title={t('albums.photos.emptyTitle')}
        message={t('albums.photos.emptyMessage')}
      />
    );
  }

  return (
    <RoomToolFrame
      roomId={roomId}
      title={album?.name ?? t('albums.title')}
      describeUnsent={count => t('checklist.offlineWithUnsent', { count })}
      actions={album && canEdit(album.authorId) && <AlbumMenu album={album} />}
    >
      {renderContent()}
      {album && <AddPhotosButton album={album} />}
    </RoomToolFrame>
  );
}
