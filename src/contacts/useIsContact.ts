import { useContacts } from '../users/useContacts';

/** Returns `undefined` until the contact list has loaded. */
export function useIsContact(userId: string | undefined): boolean | undefined {
  return useContacts().data?.some(contact => contact.id === userId);
}
