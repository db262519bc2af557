import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { LongTextField } from '../cards/LongTextField';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { FieldError } from '../components/FieldError';
import { useFormSubmit } from '../components/useFormSubmit';

interface RejectionDialogProps {
  visible: boolean;
  subject: string;
  onReject: (comment: string | undefined) => Promise<void>;
  onClose: () => void;
}

/** Confirms a rejection. The comment is kept when the dialog closes or the request fails. */
export function RejectionDialog({ visible, subject, onReject, onClose }: RejectionDialogProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { comment: '' } });
  const { submit, isSubmitting, formError } = useFormSubmit(form, async ({ comment }) => {
    await onReject(comment.trim() || undefined);
    onClose();
  });
  return (
    <Dialog
      visible={visible}
      title={t('approvals.rejection.title')}
      message={t('approvals.decisionMessage', { subject })}
      onClose={onClose}
    >
      <LongTextField
        control={form.control}
        name="comment"
        label={t('approvals.rejection.comment')}
        limit={LIMITS.commentMaxLength}
      />
      <FieldError message={formError} />
      <Button
        variant="danger"
        label={t('approvals.reject')}
        loading={isSubmitting}
        onPress={submit}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
