export const sharing = {
  title: 'Share to Nangan',
  chooseChats: 'Choose chats',
  search: 'Search chats',
  send: 'Send',
  sendToCount_one: 'Send to {{count}} chat',
  sendToCount_other: 'Send to {{count}} chats',
  sentToCount_one: 'Sending to {{count}} chat',
  sentToCount_other: 'Sending to {{count}} chats',
  noChats: 'No chats yet',
  noChatsMessage: 'Start a chat with a contact, then share again.',
  noMatches: 'No chat has that name',
};
