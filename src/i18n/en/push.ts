export const push = {
  channels: {
    messages: 'Messages',
    important: 'Important messages and mentions',
    connection: 'Background connection',
  },
  confirm: 'Confirm',
  serviceTitle: 'Nangan is running',
  serviceBody: 'Messages reach you while the app is closed.',
};
