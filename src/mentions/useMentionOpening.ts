import { useContactActions } from '../contacts/useContactActions';
import { useDirectChat } from '../rooms/useDirectChat';
import { useContacts } from '../users/useContacts';
import { useProfiles } from '../users/useProfiles';

/** Returns a function that opens the direct room with a user and adds them as a contact if new. */
export function useMentionOpening(): (userId: string) => void {
  const profiles = useProfiles();
  const { data: contacts } = useContacts();
  const { addContact } = useContactActions();
  const { openDirectChat } = useDirectChat();

  return userId => {
    const profile = profiles[userId];
    if (profile && !contacts?.some(contact => contact.id === userId)) addContact(profile);
    openDirectChat(userId);
  };
}
