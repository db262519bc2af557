export const devices = {
  title: 'Devices',
  current: 'This device',
  others: 'Other devices',
  activeNow: 'Active now',
  lastActive: 'Last active: {{day}} {{time}}',
  hint: 'Sign out any device that you’ve lost or don’t recognise.',
  emptyTitle: 'No other devices',
  emptyMessage: 'You’re signed in only on this one.',
  signOut: {
    action: 'Sign out {{name}}',
    title: 'Sign out {{name}}?',
    message: 'It loses access now. Its chats and files are erased as soon as it has a connection.',
    confirm: 'Sign out device',
    done: '{{name}} is signed out',
  },
  link: {
    action: 'Link desktop',
    instructions: 'Open this address on your computer, then scan the QR code it shows.',
    title: 'Sign in on this computer?',
    message: 'It can read and send messages as you until you sign it out in Devices.',
    warning:
      'Continue only if this computer is in front of you. Never scan a sign-in code that someone sent you.',
    confirm: 'Sign in on this computer',
    done: '{{name}} is signing in',
    scanRequired: 'A link can’t sign in a computer. Use Link desktop in Settings.',
  },
};
