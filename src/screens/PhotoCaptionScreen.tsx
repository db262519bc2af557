import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/limits';
import { SingleFieldForm } from '../components/SingleFieldForm';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import type { RootScreenProps } from '../navigation/routes';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useSetPhotoCaption } from '../work/useAlbums';

const PREVIEW_SIZE = 200;

export function PhotoCaptionScreen({ route }: RootScreenProps<'PhotoCaption'>) {
  const { roomId, photo } = route.params;
  const { t } = useTranslation();
  const setCaption = useSetPhotoCaption(roomId);
  return (
    <RoomToolFrame roomId={roomId} title={t('albums.caption.edit')}>
      <SingleFieldForm
        name="caption"
        label={t('albums.caption.label')}
        hint={t('albums.caption.hint')}
        initialText={photo.caption}
        limit={LIMITS.captionMaxLength}
        submitLabel={t('common.save')}
        onSubmit={caption => setCaption.mutateAsync({ photoId: photo.id, caption })}
      >
        <View style={styles.preview}>
          <AttachmentThumbnail attachment={photo.attachment} size={PREVIEW_SIZE} />
        </View>
      </SingleFieldForm>
    </RoomToolFrame>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
