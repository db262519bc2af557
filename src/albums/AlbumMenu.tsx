import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Album } from '../api/types';
import { IconButton } from '../components/IconButton';
import { Sheet, SheetAction } from '../components/Sheet';
import { useCloseScreen } from '../components/useCloseScreen';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useDeleteAlbum } from '../work/useAlbums';

/** The header button that renames or deletes an album. */
export function AlbumMenu({ album }: { album: Album }) {
  const { id, roomId, name } = album;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const deleteAlbum = useDeleteAlbum(roomId);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function confirmDeletion() {
    requestConfirmation({
      title: t('albums.delete.title'),
      message: t('albums.delete.message', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => deleteAlbum.mutateAsync(id).then(closeScreen),
    });
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('albums.options')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title={name} onClose={() => setIsSheetVisible(false)}>
        <SheetAction
          icon={Pencil}
          title={t('albums.rename')}
          onPress={() => navigation.navigate('AlbumName', { roomId, album })}
        />
        <SheetAction
          destructive
          icon={Trash}
          title={t('albums.delete.action')}
          onPress={confirmDeletion}
        />
      </Sheet>
      {confirmationDialog}
    </>
  );
}
