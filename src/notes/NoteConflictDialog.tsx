import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Note } from '../api/types';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { FieldError } from '../components/FieldError';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';
import { createThemedStyles, radii, spacing } from '../theme';

interface NoteConflictDialogProps {
  visible: boolean;
  /** The server's version, or `undefined` once the note has been deleted. */
  latestNote: Note | undefined;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  onSaveAsNew: () => void;
  onOverwrite: () => void;
  onClose: () => void;
}

export function NoteConflictDialog({
  visible,
  latestNote,
  isSubmitting,
  errorMessage,
  onSaveAsNew,
  onOverwrite,
  onClose,
}: NoteConflictDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Dialog
      visible={visible}
      title={t(latestNote ? 'notes.conflict.title' : 'notes.conflict.deletedTitle')}
      message={t('notes.conflict.message')}
      onClose={onClose}
    >
      {latestNote && (
        <View style={styles.preview}>
          <SectionLabel>{t('notes.conflict.theirVersion')}</SectionLabel>
          <Text weight="semiBold">{latestNote.title}</Text>
          <Text variant="secondary" numberOfLines={8}>
            {latestNote.body}
          </Text>
        </View>
      )}
      <FieldError message={errorMessage} />
      <Button label={t('notes.conflict.saveAsNew')} loading={isSubmitting} onPress={onSaveAsNew} />
      {latestNote && (
        <Button
          variant="secondary"
          label={t('notes.conflict.overwrite')}
          disabled={isSubmitting}
          onPress={onOverwrite}
        />
      )}
      <Button variant="text" label={t('notes.conflict.keepEditing')} onPress={onClose} />
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
