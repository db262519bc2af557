import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { useNativeModules } from '../native/NativeModulesContext';
import type { RootScreenProps } from '../navigation/routes';
import { CameraGate } from '../scanner/CameraGate';
import { CODE_ROUTES, parseCode } from '../scanner/parseCode';
import { useServices } from '../state/ServicesContext';

export function ScannerScreen({ navigation, route }: RootScreenProps<'Scanner'>) {
  const isForDesktop = route.params?.purpose === 'desktop';
  const { t } = useTranslation();
  const { haptics } = useNativeModules();
  const { serverUrl } = useServices();
  const [hasUnknownCode, setHasUnknownCode] = useState(false);
  // The camera reports a code on every frame, also while this screen is being replaced.
  const isHandledRef = useRef(false);

  function openCode(text: string) {
    if (isHandledRef.current) return;
    const parsed = parseCode(text);
    setHasUnknownCode(!parsed);
    if (!parsed) return;
    isHandledRef.current = true;
    haptics.trigger('success');
    navigation.replace(CODE_ROUTES[parsed.kind], { code: parsed.code });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isForDesktop ? 'devices.link.action' : 'invites.scanner.title')}
        onBack={navigation.goBack}
      />
      <ConnectionBanners />
      <CameraGate onScan={openCode}>
        {hasUnknownCode ? (
          <Banner inset icon={TriangleAlert} message={t('invites.scanner.unknownCode')} />
        ) : (
          <Text color="textMuted" align="center">
            {t(isForDesktop ? 'devices.link.instructions' : 'invites.scanner.instructions')}
          </Text>
        )}
        {isForDesktop ? (
          <Text selectable weight="semiBold" align="center">
            {`${serverUrl}/app`}
          </Text>
        ) : (
          <Button
            variant="secondary"
            icon={QrCodeIcon}
            label={t('invites.personal.title')}
            onPress={() => navigation.replace('PersonalCode')}
          />
        )}
      </CameraGate>
    </Screen>
  );
}
