import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { useConfirmation } from '../chat/useConfirmation';
import { useErrorToast } from '../chat/useErrorToast';
import { useToast } from '../components/Toast';
import { useAddContact, useRemoveContact } from '../users/useContacts';

/** Adds and removes contacts with feedback. The caller renders `confirmationDialog`. */
export function useContactActions() {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const addition = useAddContact();
  const removal = useRemoveContact();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function addContact({ id, displayName }: Profile) {
    addition.mutate(id, {
      onSuccess: () => showToast(t('contacts.profile.added', { name: displayName })),
      onError: showError,
    });
  }

  function confirmRemoval({ id, displayName }: Profile) {
    requestConfirmation({
      title: t('contacts.profile.removeTitle', { name: displayName }),
      message: t('contacts.profile.removeMessage'),
      confirmLabel: t('contacts.profile.removeConfirm'),
      destructive: true,
      onConfirm: () => removal.mutateAsync(id),
    });
  }
  return { addContact, isAdding: addition.isPending, confirmRemoval, confirmationDialog };
}
