import { useOptionalUser, useSessionStatus } from '../state/useSession';

export type AccountStage = 'signedOut' | 'needsEmail' | 'needsPhone' | 'needsName' | 'signedIn';

/** Refines the session's `onboarding` status into the first step that is not yet done. */
export function useAccountStage(): AccountStage {
  const status = useSessionStatus();
  const user = useOptionalUser();
  if (status !== 'onboarding') return status;
  if (!user?.emailVerified) return 'needsEmail';
  return user.phone ? 'needsName' : 'needsPhone';
}
