export { avatarColors, type ColorName } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { ThemeProvider, useTheme, type Theme, type ThemePreference } from './ThemeProvider';
export * from './tokens';
