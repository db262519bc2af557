export const contacts = {
  search: 'Search contacts',
  add: 'Add contact',
  emptyTitle: 'No contacts yet',
  emptyMessage: 'Add a workmate by phone number, or scan their QR code.',
  noResultsTitle: 'No contacts found',
  noResultsMessage: 'Check the spelling, or add them by phone number.',
  lookUp: {
    message: 'Enter the phone number your workmate uses on Nangan.',
    otherWays: 'Or use a QR code',
    submit: 'Find',
  },
  profile: {
    isContact: 'In your contacts',
    isNotContact: 'Not in your contacts',
    message: 'Send a message',
    add: 'Add to contacts',
    added: '{{name}} is now in your contacts',
    remove: 'Remove from contacts',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'Your chats stay. You can add them again at any time.',
    removeConfirm: 'Remove',
  },
};
