export const tasks = {
  tabLabel: 'Tasks, {{taskCount}} for me',
  groups: {
    for_me: 'For me',
    waiting: 'Waiting on others',
  },
  attachments: 'Attached in the chat: {{summary}}',
  refused: {
    message: 'Your message',
    edit: 'Your edit to a message',
  },
  empty: {
    for_me: {
      title: 'You’re all caught up',
      message: 'Anything you need to confirm, accept, finish or approve shows here.',
    },
    waiting: {
      title: 'Not waiting on anyone',
      message:
        'Send a handover, an approval request or an important message from a chat, and follow it here.',
    },
  },
  openChats: 'Go to chats',
};
