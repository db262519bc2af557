export const messageSearch = {
  label: 'Search all chats',
  roomLabel: 'Search this chat',
  chats: 'Chats',
  messages: 'Messages',
  promptTitle: 'Find a message',
  promptMessage: 'Type any part of a message or a file name.',
  emptyTitle: 'Nothing found',
  emptyMessage: 'Check the spelling, or try a shorter word.',
  noMessages: 'No messages match.',
  offlineTitle: 'No signal',
  offlineMessage: 'Message search needs a connection. Results appear when you’re back online.',
};
