import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotosButton } from '../albums/AddPhotosButton';
import { AlbumMenu } from '../albums/AlbumMenu';
import { AlbumPhotoGrid } from '../albums/AlbumPhotoGrid';
import { EmptyState } from '../components/EmptyState';
import { useStableCallback } from '../components/useStableCallback';
import { useMediaViewer } from '../media/useMediaViewer';
import type { RootScreenProps } from '../navigation/routes';
import { ContentFallback } from '../rooms/ContentFallback';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useEditPermission } from '../rooms/useEditPermission';
import { useAlbum } from '../work/useAlbums';

export function AlbumScreen({ navigation, route }: RootScreenProps<'Album'>) {
  const { roomId, albumId, photoId: initialPhotoId } = route.params;
  const { t } = useTranslation();
  const query = useAlbum(roomId, albumId);
  const canEdit = useEditPermission(roomId);
  const openViewer = useMediaViewer();
  const { album, photos = [] } = query.data ?? {};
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

  return (
    <RoomToolFrame
      roomId={roomId}
      title={album?.name ?? t('albums.title')}
      actions={album && canEdit(album.authorId) && <AlbumMenu album={album} />}
    >
      {album ? (
        <>
          {photos.length === 0 ? (
            <EmptyState
              icon={ImageIcon}
              title={t('albums.photos.emptyTitle')}
              message={t('albums.photos.emptyMessage')}
            />
          ) : (
            <AlbumPhotoGrid album={album} photos={photos} onOpenPhoto={openPhoto} />
          )}
          <AddPhotosButton album={album} />
        </>
      ) : (
        <ContentFallback query={query} />
      )}
    </RoomToolFrame>
  );
}
