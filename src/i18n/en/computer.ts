export const computer = {
  title: 'Use Nangan on this computer',
  subtitle: 'Sign in with your phone. No password needed.',
  steps: {
    open: 'Open Nangan on your phone',
    navigate: 'Go to Settings and tap Link desktop',
    scan: 'Scan this code, then confirm on your phone',
  },
  advice: 'Is this computer shared? Remember to sign out when you’re done.',
  qrCode: 'QR code for signing in',
  expiresIn: 'Expires in {{time}}',
  expired: 'This code has expired',
  refresh: 'Get a new code',
  sessionRevoked: 'This computer was signed out. Scan the code to sign in again.',
  otherTab: {
    title: 'Nangan is open in another tab',
    message: 'It works in one tab at a time. Your chats and drafts come with you.',
    takeOver: 'Use it here',
  },
  siteSettings: {
    title: 'Change this in your browser',
    message:
      'Click the icon to the left of the web address, then choose what this site is allowed to do.',
  },
};
