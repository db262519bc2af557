import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDesktopSignIn } from '../../src/account/useDesktopSignIn';
import { useCountdown } from '../../src/auth/useCountdown';
import { Button } from '../../src/components/Button';
import { IconCircle } from '../../src/components/IconCircle';
import { QrCode } from '../../src/components/QrCode';
import { Skeleton } from '../../src/components/Skeleton';
import { Text } from '../../src/components/Text';
import { getErrorMessage } from '../../src/i18n/errors';
import { formatDuration } from '../../src/media/formats';
import { createThemedStyles, radii, sizes, spacing, typography } from '../../src/theme';

const CODE_SIZE = 272;
const CAPTION_HEIGHT = typography.secondary.lineHeight;

function RemainingTime({ expiresAtMs }: { expiresAtMs: number }) {
  const { t } = useTranslation();
  const [mountedAtMs] = useState(Date.now);
  const { remainingSeconds } = useCountdown(mountedAtMs, (expiresAtMs - mountedAtMs) / 1000);
  return (
    <Text role="timer" variant="secondary" color="textMuted" align="center">
      {t('computer.expiresIn', { time: formatDuration(remainingSeconds) })}
    </Text>
  );
}

function CodeNotice({ icon, message }: { icon: LucideIcon; message: string }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.notice}>
      <IconCircle icon={icon} size={72} tone="warning" />
      <Text weight="medium" align="center">
        {message}
      </Text>
    </View>
  );
}

export function SignInCode() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { url, expiresAtMs, isExpired, error, refresh } = useDesktopSignIn();

  if (error || isExpired) {
    return (
      <View style={styles.panel}>
        <CodeNotice
          icon={error ? CloudOff : TimerOff}
          message={error ? getErrorMessage(error, t) : t('computer.expired')}
        />
        <Button
          icon={RefreshCw}
          label={t(error ? 'common.retry' : 'computer.refresh')}
          onPress={refresh}
        />
      </View>
    );
  }
  if (!url || !expiresAtMs) {
    return (
      <View role="progressbar" aria-label={t('common.loading')} style={styles.panel}>
        <Skeleton width={CODE_SIZE} height={CODE_SIZE} radius={radii.card} />
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.code}>
        <QrCode value={url} size={CODE_SIZE} label={t('computer.qrCode')} />
      </View>
      <View>
        <RemainingTime key={url} expiresAtMs={expiresAtMs} />
        <Button variant="text" icon={RefreshCw} label={t('computer.refresh')} onPress={refresh} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: CODE_SIZE,
    // Equal in every state, so that the page does not move.
    minHeight: CODE_SIZE + spacing.md + CAPTION_HEIGHT + sizes.touchTarget,
    gap: spacing.md,
  },
  code: {
    borderRadius: radii.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
  },
  notice: {
    height: CODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
