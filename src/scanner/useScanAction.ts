import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { useNativeModules } from '../native/NativeModulesContext';

/** Returns the props of a button that opens the scanner, or `undefined` without a scanner. */
export function useScanAction(purpose?: 'desktop') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { QrScanner } = useNativeModules();
  if (!QrScanner) return undefined;
  return {
    icon: ScanLine,
    label: t(purpose ? 'devices.link.action' : 'invites.scanner.title'),
    onPress: () => navigation.navigate('Scanner', purpose && { purpose }),
  };
}
