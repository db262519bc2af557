import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import type { Album } from '../api/types';
import { FooterButton } from '../components/FooterButton';
import { Sheet } from '../components/Sheet';
import { PhotoSourceActions } from '../media/PhotoSourceActions';
import { useMediaPicker } from '../media/useMediaPicker';

export function AddPhotosButton({ album }: { album: Album }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { pickMedia, permissionDialog } = useMediaPicker({
    maxCount: LIMITS.attachmentMaxCount,
    allowsVideos: false,
    onPicked: files => navigation.navigate('AddAlbumPhotos', { album, files }),
  });
  return (
    <>
      <FooterButton
        icon={ImagePlus}
        label={t('albums.photos.add')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('albums.photos.add')}
        onClose={() => setIsSheetVisible(false)}
      >
        <PhotoSourceActions onPick={pickMedia} />
      </Sheet>
      {permissionDialog}
    </>
  );
}
