import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '../account/usePreferences';
import { Card } from '../components/Card';
import { languageOptions } from '../i18n/language';
import { OptionRow } from './OptionRow';

export function PreferencesCard() {
  const { t } = useTranslation();
  const { language, setLanguage, theme, setTheme } = usePreferences();
  return (
    <Card divided>
      <OptionRow
        icon={Languages}
        title={t('settings.language')}
        options={languageOptions}
        value={language}
        onChange={setLanguage}
      />
      <OptionRow
        icon={SunMoon}
        title={t('settings.theme')}
        options={[
          { value: 'system', icon: Smartphone, title: t('settings.themes.system') },
          {
            value: 'light',
            icon: Sun,
            title: t('settings.themes.light'),
            subtitle: t('settings.lightThemeHint'),
          },
          { value: 'dark', icon: Moon, title: t('settings.themes.dark') },
        ]}
        value={theme}
        onChange={setTheme}
      />
    </Card>
  );
}
