import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { formatUnreadCount } from '../api/unreadCount';
import { en } from './en';
import type { Language } from './language';
import { th } from './th';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an initialised instance for `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, th: { translation: th } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names such as "M&E".
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('unreadCount', formatUnreadCount);
  return instance;
}
