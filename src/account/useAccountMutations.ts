import { useMutation } from '@tanstack/react-query';

import type { Api } from '../api/api';
import type { Schemas, User, UserStatus } from '../api/types';
import type { PickedFile } from '../native/mediaPicker';
import type { Credentials } from '../session/session';
import { useServices } from '../state/ServicesContext';
import { useEngineMutation, type Mutation } from '../state/useMutations';

export function useSignUp(): Mutation<Credentials, void> {
  return useMutation({ mutationFn: useServices().session.signUp });
}

export function useSignIn(): Mutation<Credentials, void> {
  return useMutation({ mutationFn: useServices().session.signIn });
}

export function useSignOut(): Mutation<void, void> {
  return useMutation({ mutationFn: useServices().session.signOut });
}

export function useStartRecovery(): Mutation<{ email: string }, void> {
  return useMutation({ mutationFn: useServices().session.startRecovery });
}

export function useResendVerification(): Mutation<void, void> {
  return useEngineMutation(({ api }) => api.auth.resendVerification());
}

export function useStartPhoneLink(): Mutation<{ phone: string }, { phone: string }> {
  return useEngineMutation(({ api }, body) => api.auth.startPhoneLink(body));
}

export function useChangePassword(): Mutation<Schemas['ChangePasswordRequest'], void> {
  return useEngineMutation(({ api }, body) => api.account.changePassword(body));
}

/** `useConfirmPhoneLink` finishes the change. */
export function useStartPhoneChange(): Mutation<Schemas['ChangePhoneRequest'], { phone: string }> {
  return useEngineMutation(({ api }, body) => api.account.startPhoneChange(body));
}

export function useDeleteAccount(): Mutation<Schemas['DeleteAccountRequest'], void> {
  return useMutation({ mutationFn: useServices().session.deleteAccount });
}

/** Runs a request that returns the account, and stores the result. */
function useAccountMutation<Input>(
  request: (api: Api, input: Input) => Promise<User>
): Mutation<Input, User> {
  return useEngineMutation(async ({ api, applyAccount }, input) => {
    const user = await request(api, input);
    applyAccount(user);
    return user;
  });
}

export function useRefreshAccount(): Mutation<void, User> {
  return useAccountMutation(api => api.account.get());
}

export function useUpdateAccount(): Mutation<{ displayName: string }, User> {
  return useAccountMutation((api, body) => api.account.update(body));
}

export function useSetStatus(): Mutation<UserStatus, User> {
  return useAccountMutation((api, status) => api.account.update({ status }));
}

/** Null removes the profile photo. */
export function useSetAvatar(): Mutation<PickedFile | null, User> {
  const { session } = useServices();
  return useAccountMutation((api, photo) =>
    session.getEngine().transfers.sendWithPhoto(photo, avatarId => api.account.update({ avatarId }))
  );
}

export function useConfirmPhoneLink(): Mutation<{ code: string }, User> {
  return useAccountMutation((api, body) => api.auth.confirmPhoneLink(body));
}
