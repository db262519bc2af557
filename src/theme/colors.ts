export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#101418',
  surface: '#151C22',
  surfaceRaised: '#1E2831',
  surfaceSelected: '#33414C',
  border: '#26313A',
  inputBorder: '#5B6B78',
  text: '#F7FAFC',
  textMuted: '#93A1AC',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  accentSoft: '#16384B',
  danger: '#F87171',
  dangerFill: '#DC2626',
  dangerSoft: '#331F22',
  warning: '#F59E0B',
  warningFill: '#F59E0B',
  onWarningFill: '#0A1117',
  warningSoft: '#302716',
  success: '#34D399',
  successFill: '#059669',
  successSoft: '#15302A',
  onAvatar: '#FFFFFF',
  pressed: '#F7FAFC14',
  highlight: '#7DD3FC2E',
  backdrop: '#000000A6',
  track: '#F7FAFC33',
  mediaPlaceholder: '#151C22',
  scrim: '#000000A6',
  onScrim: '#FFFFFF',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: '#F3F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E6ECF0',
  surfaceSelected: '#FFFFFF',
  border: '#D9E1E7',
  inputBorder: '#7F8D98',
  text: '#101418',
  textMuted: '#55636E',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  accentSoft: '#D9EEFB',
  danger: '#B91C1C',
  dangerFill: '#DC2626',
  dangerSoft: '#F9E3E3',
  warning: '#A14A06',
  warningFill: '#F59E0B',
  onWarningFill: '#0A1117',
  warningSoft: '#F8EBDC',
  success: '#047857',
  successFill: '#059669',
  successSoft: '#DFF3EA',
  onAvatar: '#FFFFFF',
  pressed: '#10141812',
  highlight: '#0369A12E',
  backdrop: '#10141880',
  track: '#10141826',
  mediaPlaceholder: '#E6ECF0',
  scrim: '#000000A6',
  onScrim: '#FFFFFF',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const avatarColors = ['#0369A1', '#047857', '#B45309', '#6D28D9', '#BE185D', '#0F766E'];

/** The same in both themes, because not every scanner reads an inverted code. */
export const qrCodeColors = { foreground: '#101418', background: '#FFFFFF' };
