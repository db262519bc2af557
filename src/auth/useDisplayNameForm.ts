import { useForm } from 'react-hook-form';

import { useUpdateAccount } from '../account/useAccountMutations';
import { useFormSubmit } from '../components/useFormSubmit';
import { useCurrentUser } from '../state/useSession';

export interface DisplayNameValues {
  displayName: string;
}

/** The form that sets the current user's display name. */
export function useDisplayNameForm() {
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const form = useForm<DisplayNameValues>({ defaultValues: { displayName: user.displayName } });
  const submission = useFormSubmit(form, ({ displayName }) =>
    updateAccount.mutateAsync({ displayName: displayName.trim() })
  );
  return { form, submission, isSaved: updateAccount.isSuccess };
}
