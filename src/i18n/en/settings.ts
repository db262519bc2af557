export const settings = {
  title: 'Settings',
  editName: 'Edit name',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Match device', light: 'Light', dark: 'Dark' },
  lightThemeHint: 'Easiest to read in sunlight',
  password: {
    title: 'Change password',
    message: 'Changing your password signs out your other devices.',
    current: 'Current password',
    new: 'New password',
    submit: 'Save new password',
    done: 'Password changed',
  },
  phone: {
    title: 'Change number',
    message:
      'Your number is {{phone}}. Enter the new one and we’ll text it a code. Your chats and contacts stay.',
    passwordHint: 'So we know it’s you.',
    unchanged: 'This is already your number.',
    done: 'Your number is now {{phone}}',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    message: 'You leave every group and are signed out on all your devices now.',
    erasedTitle: 'Erased within 24 hours',
    erasedMessage: 'Your name, email, number and photo, and the messages and files you sent.',
    keptTitle: 'What stays',
    keptMessage:
      'Your messages remain as empty entries from “Deleted user”. Decided approvals keep their subject and decisions, without your name. The administrator keeps a copy of any reported message.',
    label: 'Type {{word}} to confirm',
    mismatch: 'Type the word {{word}} in English letters.',
    submit: 'Delete my account',
    done: 'Your account is deleted',
  },
};
