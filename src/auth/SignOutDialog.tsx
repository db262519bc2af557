import { useTranslation } from 'react-i18next';

import { useSignOut } from '../account/useAccountMutations';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { getErrorMessage } from '../i18n/errors';
import { useUnsentCount } from '../outbox/useOutbox';

interface SignOutDialogProps {
  visible: boolean;
  title?: string;
  message?: string;
  confirmLabel?: string;
  onClose: () => void;
}

/** Asks before signing out. Unsent messages replace `message` with a warning that they are lost. */
export function SignOutDialog({
  visible,
  title,
  message,
  confirmLabel,
  onClose,
}: SignOutDialogProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();
  const hasUnsent = unsentCount > 0;
  return (
    <ConfirmDialog
      visible={visible}
      title={title ?? t('auth.signOut.title')}
      message={
        hasUnsent
          ? t('auth.signOut.unsentMessage', { count: unsentCount })
          : (message ?? t('auth.signOut.message'))
      }
      confirmLabel={
        hasUnsent ? t('auth.signOut.discardAndSignOut') : (confirmLabel ?? t('auth.signOut.action'))
      }
      destructive={hasUnsent}
      loading={signOut.isPending}
      error={signOut.error ? getErrorMessage(signOut.error, t) : undefined}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    />
  );
}
