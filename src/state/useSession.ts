import { useState } from 'react';

import type { User, UserStatus } from '../api/types';
import { useAppSelector } from './hooks';
import { selectSessionStatus, type SessionStatus } from './sessionSlice';

export type { SessionStatus };

export function useSessionStatus(): SessionStatus {
  return useAppSelector(selectSessionStatus);
}

/** Returns the account, or null while signed out. */
export function useOptionalUser(): User | null {
  return useAppSelector(({ session }) => (session.isActive ? session.user : null));
}

/** Returns the account. A screen that is still mounted after sign-out keeps the last one. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) {
    setLastUser(user);
  }
  const currentUser = user ?? lastUser;
  if (!currentUser) {
    throw new Error('useCurrentUser was called while signed out');
  }
  return currentUser;
}

/** Returns the status that the user chose, which a call replaces with `on_call` while it lasts. */
export function usePickedStatus(): UserStatus {
  const { status, pickedStatus } = useCurrentUser();
  return pickedStatus ?? status;
}

/** Reports whether the server ended the last session. */
export function useWasSessionRevoked(): boolean {
  return useAppSelector(state => state.session.wasRevoked);
}
