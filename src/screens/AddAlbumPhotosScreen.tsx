import X from 'lucide-react-native/icons/x';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/limits';
import { Button } from '../components/Button';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { FormTextField } from '../components/FormTextField';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { createTextRules } from '../components/textRules';
import { useFormSubmit } from '../components/useFormSubmit';
import { useGuardedExit } from '../components/useGuardedExit';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import type { RootScreenProps } from '../navigation/routes';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { spacing } from '../theme';
import { useAddAlbumPhotos } from '../work/useAlbums';

const THUMBNAIL_SIZE = 80;

export function AddAlbumPhotosScreen({ route }: RootScreenProps<'AddAlbumPhotos'>) {
  const { album, files } = route.params;
  const { t } = useTranslation();
  const { isExiting, exitScreen } = useGuardedExit();
  const addPhotos = useAddAlbumPhotos(album);
  const form = useForm({ defaultValues: { drafts: files.map(file => ({ file, caption: '' })) } });
  const { fields, remove } = useFieldArray({ control: form.control, name: 'drafts' });
  const { submit, isSubmitting, formError } = useFormSubmit(form, async ({ drafts }) => {
    await addPhotos.mutateAsync(drafts);
    exitScreen();
  });

  return (
    <RoomToolFrame roomId={album.roomId} title={t('albums.photos.add')}>
      <FormLayout
        footer={
          <>
            <FieldError message={formError} />
            <Button label={t('albums.photos.submit')} loading={isSubmitting} onPress={submit} />
          </>
        }
      >
        <View>
          <Text variant="lead" weight="semiBold">
            {album.name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t('albums.caption.hint')}
          </Text>
        </View>
        {fields.map(({ id, file }, index) => (
          <View key={id} style={styles.row}>
            <AttachmentThumbnail attachment={file} size={THUMBNAIL_SIZE} />
            <View style={styles.field}>
              <FormTextField
                control={form.control}
                name={`drafts.${index}.caption`}
                rules={createTextRules({ limit: LIMITS.captionMaxLength }, t)}
                label={t('albums.caption.numberedLabel', { position: index + 1 })}
                placeholder={t('albums.caption.placeholder')}
                readOnly={isSubmitting}
              />
            </View>
            {fields.length > 1 && (
              <View style={styles.remove}>
                <IconButton
                  icon={X}
                  color="textMuted"
                  label={t('media.preview.remove', { name: file.name })}
                  disabled={isSubmitting}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </View>
        ))}
      </FormLayout>
      <DiscardChangesGuard hasChanges={!isExiting} />
    </RoomToolFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  field: { flex: 1 },
  remove: { marginTop: spacing.xxl, marginHorizontal: -spacing.md },
});
