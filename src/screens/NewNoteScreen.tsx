import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../components/useFormSubmit';
import { useGuardedExit } from '../components/useGuardedExit';
import type { RootScreenProps } from '../navigation/routes';
import { NoteForm, type NoteValues } from '../notes/NoteForm';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useCreateNote } from '../work/useNotes';

export function NewNoteScreen({ route }: RootScreenProps<'NewNote'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const { isExiting, exitScreen } = useGuardedExit();
  const createNote = useCreateNote(roomId);
  const form = useForm<NoteValues>({ defaultValues: { title: '', body: '' } });
  const formSubmit = useFormSubmit(form, async values => {
    await createNote.mutateAsync(values);
    exitScreen();
  });
  return (
    <RoomToolFrame roomId={roomId} title={t('notes.create')}>
      <NoteForm autoFocus form={form} isSaved={isExiting} {...formSubmit} />
    </RoomToolFrame>
  );
}
