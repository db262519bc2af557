import AppWindow from 'lucide-react-native/icons/app-window';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '../../src/components/EmptyState';
import { Screen } from '../../src/components/Screen';
import { createI18n } from '../../src/i18n/createI18n';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { PageFrame } from '../components/PageFrame';
import { readLastPreferences } from '../lastPreferences';

/** Shown while another tab runs the app. It has no data layer, and so its own providers. */
export function OtherTabScreen({ onTakeOver }: { onTakeOver: () => void }) {
  const [{ language, theme }] = useState(readLastPreferences);
  const [i18n] = useState(() => createI18n(language));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>
        <PageFrame layout="full">
          <SafeAreaProvider>
            <Screen>
              <EmptyState
                icon={AppWindow}
                title={i18n.t('computer.otherTab.title')}
                message={i18n.t('computer.otherTab.message')}
                action={{ label: i18n.t('computer.otherTab.takeOver'), onPress: onTakeOver }}
              />
            </Screen>
          </SafeAreaProvider>
        </PageFrame>
      </ThemeProvider>
    </I18nextProvider>
  );
}
