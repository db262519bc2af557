export const languages = ['th', 'en'] as const;

export type Language = (typeof languages)[number];

/** Each language is named in its own script, so it is recognisable from the other one. */
export const languageNames: Record<Language, string> = { th: 'ไทย', en: 'English' };
