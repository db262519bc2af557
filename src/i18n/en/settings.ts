export const settings = {
  title: 'Settings',
  editName: 'Edit name',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Match phone', light: 'Light', dark: 'Dark' },
  lightThemeHint: 'Easiest to read in sunlight',
};
