import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '../components/IconButton';
import { useIsAppActive } from '../components/useIsAppActive';
import type { QrScanner, QrScannerProps } from '../native/qrScanner';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';

const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

interface ViewfinderProps extends Pick<QrScannerProps, 'onScan' | 'onError'> {
  Scanner: QrScanner;
}

/** The camera's picture with a frame and a torch button. The camera runs only while visible. */
export function Viewfinder({ Scanner, onScan, onError }: ViewfinderProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isForeground = useIsAppActive();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      <Scanner
        isActive={isFocused && isForeground}
        isTorchOn={isTorchOn}
        onScan={onScan}
        onReady={camera => setHasTorch(camera.hasTorch)}
        onError={onError}
      />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
        <Svg width="66%" height="66%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onScrim}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {hasTorch && (
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            color="onScrim"
            label={t(isTorchOn ? 'invites.scanner.torchOff' : 'invites.scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  torch: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
