import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { useToast } from '../components/Toast';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useErrorToast } from '../components/useErrorToast';
import { useAddContact, useRemoveContact } from '../users/useContacts';

/** Adds and removes contacts with feedback. The caller renders `confirmationDialog`. */
export function useContactActions() {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const addition = useAddContact();
  const removal = useRemoveContact();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  // The caller can unmount before the response, after which the callbacks of `mutate` do not run.
  function addContact({ id, displayName }: Profile) {
    addition
      .mutateAsync(id)
      .then(() => showToast(t('contacts.profile.added', { name: displayName })), showError);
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
