export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { photo: 10, control: 12, card: 14, sheet: 22, pill: 999 } as const;

export const sizes = { touchTarget: 48, control: 52, header: 60, icon: 22, smallIcon: 16 } as const;

export const durationsMs = { fast: 120, normal: 220 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** Each weight is a separate font file, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'Anuphan-Regular',
  medium: 'Anuphan-Medium',
  semiBold: 'Anuphan-SemiBold',
  bold: 'Anuphan-Bold',
} as const;

/** A line height below 1.5 times the font size clips stacked Thai vowel and tone marks. */
export const typography = {
  display: { fontSize: 36, lineHeight: 54, fontFamily: fontFamilies.bold },
  title: { fontSize: 28, lineHeight: 42, fontFamily: fontFamilies.bold },
  heading: { fontSize: 20, lineHeight: 30, fontFamily: fontFamilies.semiBold },
  lead: { fontSize: 18, lineHeight: 27, fontFamily: fontFamilies.regular },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typography;
