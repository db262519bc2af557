import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FooterButton } from '../components/FooterButton';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useCloseScreen } from '../components/useCloseScreen';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { formatDateTime } from '../i18n/dateFormats';
import type { RootScreenProps } from '../navigation/routes';
import { ContentFallback } from '../rooms/ContentFallback';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useEditPermission } from '../rooms/useEditPermission';
import { spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { useDeleteNote, useNote } from '../work/useNotes';

export function NoteScreen({ navigation, route }: RootScreenProps<'Note'>) {
  const { roomId, noteId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { getName } = useUserNames();
  const query = useNote(roomId, noteId);
  const deleteNote = useDeleteNote(roomId);
  const canEdit = useEditPermission(roomId);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const note = query.data;
  const isEditable = note && canEdit(note.authorId);

  function confirmDeletion(title: string) {
    requestConfirmation({
      title: t('notes.delete.title'),
      message: t('notes.delete.message', { title }),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => deleteNote.mutateAsync(noteId).then(closeScreen),
    });
  }

  return (
    <RoomToolFrame
      roomId={roomId}
      title={t('notes.title')}
      actions={
        isEditable && (
          <IconButton
            icon={Trash}
            label={t('notes.delete.action')}
            onPress={() => confirmDeletion(note.title)}
          />
        )
      }
    >
      {note ? (
        <ScrollView contentContainerStyle={styles.content}>
          <View>
            <Text selectable role="heading" variant="heading">
              {note.title}
            </Text>
            <Text variant="secondary" color="textMuted">
              {`${getName(note.authorId)} · ${formatDateTime(new Date(note.updatedAt), t)}`}
            </Text>
          </View>
          <Text selectable variant="lead">
            {note.body}
          </Text>
        </ScrollView>
      ) : (
        <ContentFallback query={query} />
      )}
      {isEditable && (
        <FooterButton
          icon={Pencil}
          label={t('notes.edit')}
          onPress={() => navigation.navigate('EditNote', { note })}
        />
      )}
      {confirmationDialog}
    </RoomToolFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
