import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { radii } from '../theme';
import { qrCodeColors } from '../theme/colors';

/** The four-module margin that the standard asks for, in a code of 33 modules. */
const QUIET_ZONE_RATIO = 4 / 41;

interface QrCodeProps {
  value: string;
  /** The side length, including the quiet zone. */
  size: number;
  label: string;
}

export function QrCode({ value, size, label }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.code, { width: size, height: size }]}
    >
      <QrCodeSvg
        value={value}
        size={Math.round(size * (1 - 2 * QUIET_ZONE_RATIO))}
        color={qrCodeColors.foreground}
        backgroundColor={qrCodeColors.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: qrCodeColors.background,
  },
});
