import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorCode } from '../api/errors';
import { useFormSubmit } from '../components/useFormSubmit';
import { useGuardedExit } from '../components/useGuardedExit';
import type { RootScreenProps } from '../navigation/routes';
import { NoteConflictDialog } from '../notes/NoteConflictDialog';
import { NoteForm, type NoteValues } from '../notes/NoteForm';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useCreateNote, useNote, useUpdateNote } from '../work/useNotes';

export function EditNoteScreen({ navigation, route }: RootScreenProps<'EditNote'>) {
  const { id: noteId, roomId, title, body, version: initialVersion } = route.params.note;
  const { t } = useTranslation();
  const { isExiting, exitScreen } = useGuardedExit();
  const { data: latestNote } = useNote(roomId, noteId);
  const updateNote = useUpdateNote(roomId);
  const createNote = useCreateNote(roomId);
  const [hasConflict, setHasConflict] = useState(false);
  const form = useForm<NoteValues>({ defaultValues: { title, body } });

  async function saveOverVersion(values: NoteValues, version = initialVersion) {
    try {
      await updateNote.mutateAsync({ ...values, noteId, version });
      exitScreen();
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'note_conflict' && code !== 'note_not_found') throw error;
      Keyboard.dismiss();
      setHasConflict(true);
    }
  }

  const saving = useFormSubmit(form, values => saveOverVersion(values));
  const overwriting = useFormSubmit(form, values => saveOverVersion(values, latestNote?.version));
  const savingAsNew = useFormSubmit(form, async values => {
    const note = await createNote.mutateAsync(values);
    exitScreen(() => navigation.popTo('Note', { roomId, noteId: note.id }));
  });

  return (
    <RoomToolFrame roomId={roomId} title={t('notes.edit')}>
      <NoteForm form={form} isSaved={isExiting} {...saving} />
      <NoteConflictDialog
        visible={hasConflict}
        latestNote={latestNote}
        isSubmitting={saving.isSubmitting}
        errorMessage={saving.formError}
        onSaveAsNew={savingAsNew.submit}
        onOverwrite={overwriting.submit}
        onClose={() => setHasConflict(false)}
      />
    </RoomToolFrame>
  );
}
