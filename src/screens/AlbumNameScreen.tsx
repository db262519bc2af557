import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { SingleFieldForm } from '../components/SingleFieldForm';
import type { RootScreenProps } from '../navigation/routes';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useCreateAlbum, useRenameAlbum } from '../work/useAlbums';

export function AlbumNameScreen({ navigation, route }: RootScreenProps<'AlbumName'>) {
  const { roomId, album, photos } = route.params;
  const { t } = useTranslation();
  const createAlbum = useCreateAlbum(roomId);
  const renameAlbum = useRenameAlbum(roomId);

  /** Returns the album's id. */
  async function saveName(name: string) {
    if (!album) return (await createAlbum.mutateAsync(name)).id;
    await renameAlbum.mutateAsync({ albumId: album.id, name });
    return album.id;
  }

  function openCreatedAlbum(albumId: string) {
    if (photos) navigation.popTo('SaveToAlbum', { roomId, photos, albumId });
    else navigation.replace('Album', { roomId, albumId });
  }

  return (
    <RoomToolFrame roomId={roomId} title={t(album ? 'albums.rename' : 'albums.create')}>
      <SingleFieldForm
        name="name"
        label={t('albums.name.label')}
        hint={t('albums.name.hint')}
        initialText={album?.name}
        limit={LIMITS.titleMaxLength}
        requiredMessage={t('albums.name.required')}
        submitLabel={t(album ? 'common.save' : 'albums.name.create')}
        onSubmit={saveName}
        onSaved={album ? undefined : openCreatedAlbum}
      />
    </RoomToolFrame>
  );
}
