export const languages = ['th', 'en'] as const;

export type Language = (typeof languages)[number];

/** Each language is named in its own script, so it is recognisable from the other one. */
const languageNames: Record<Language, string> = { th: 'ไทย', en: 'English' };

export const languageOptions = languages.map(value => ({ value, title: languageNames[value] }));
