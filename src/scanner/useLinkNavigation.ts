import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useNativeModules } from '../native/NativeModulesContext';
import { CODE_ROUTES, parseCode } from './parseCode';

/** Opens incoming `nangan://` links, including one that arrived before the user signed in. */
export function useLinkNavigation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { incomingLinks } = useNativeModules();

  const openLink = useEffectEvent((url: string) => {
    const link = parseCode(url);
    if (!link) {
      showToast(t('invites.scanner.unknownLink'));
    } else if (link.kind === 'desktop') {
      // Anyone can send a link, so a computer is only linked by scanning its screen.
      showToast(t('devices.link.scanRequired'));
    } else {
      navigation.navigate(CODE_ROUTES[link.kind], { code: link.code });
    }
  });
  useEffect(() => incomingLinks.setHandler(url => openLink(url)), [incomingLinks]);
}
