export const notifications = {
  title: 'Notifications',
  on: 'On',
  off: 'Off',
  offTitle: 'Notifications are off',
  offMessage: 'You may miss important messages.',
  settings: 'Settings',
  batteryTitle: 'Get messages on time',
  batteryMessage:
    'Battery saving can delay messages while the screen is off. Let Nangan run in the background.',
  batteryHint: 'Turn off battery saving for Nangan',
  notNow: 'Not now',
  allow: 'Allow',
};
