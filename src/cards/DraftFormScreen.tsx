import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { IconButton } from '../components/IconButton';
import { useConfirmDialog } from '../components/useConfirmDialog';
import type { FormSubmit } from '../components/useFormSubmit';
import { RoomToolFrame } from '../rooms/RoomToolFrame';

interface DraftFormScreenProps {
  title: string;
  roomId: string;
  submitLabel: string;
  state: FormSubmit & { isAddingFiles: boolean; hasContent: boolean; clearDraft: () => void };
  children: ReactNode;
}

/** The header and the footer of a form that `useDraftForm` drives. */
export function DraftFormScreen({
  title,
  roomId,
  submitLabel,
  state,
  children,
}: DraftFormScreenProps) {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  function confirmClearing() {
    requestConfirmation({
      title: t('cards.form.clearTitle'),
      message: t('cards.form.clearMessage'),
      confirmLabel: t('cards.form.clear'),
      destructive: true,
      onConfirm: state.clearDraft,
    });
  }

  return (
    <RoomToolFrame
      roomId={roomId}
      title={title}
      actions={
        state.hasContent && (
          <IconButton icon={Eraser} label={t('cards.form.clear')} onPress={confirmClearing} />
        )
      }
    >
      <FormLayout
        footer={
          <>
            <FieldError message={state.formError} />
            <Button
              label={submitLabel}
              loading={state.isSubmitting || state.isAddingFiles}
              onPress={state.submit}
            />
          </>
        }
      >
        {children}
      </FormLayout>
      {confirmationDialog}
    </RoomToolFrame>
  );
}
