import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserStatus } from '../api/types';
import { radii, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';

export const statusColors: Record<UserStatus, ColorName> = {
  available: 'success',
  busy: 'danger',
  meeting: 'warning',
  on_call: 'accent',
};

const statusIcons: Record<UserStatus, LucideIcon> = {
  available: Check,
  busy: Minus,
  meeting: Clock,
  on_call: Phone,
};

const MIN_DOT_SIZE = 18;

interface AvatarStatusDotProps {
  status: UserStatus;
  avatarSize: number;
  ringColor: ColorName;
}

export function AvatarStatusDot({ status, avatarSize, ringColor }: AvatarStatusDotProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = Math.max(MIN_DOT_SIZE, Math.round(avatarSize * 0.34));
  const appearance = {
    width: size,
    height: size,
    borderWidth: Math.round(size / 9),
    borderColor: colors[ringColor],
    backgroundColor: colors[statusColors[status]],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t(`status.options.${status}`)}
      style={[styles.dot, appearance]}
    >
      <Icon
        icon={statusIcons[status]}
        color="onAccent"
        size={Math.round(size * 0.55)}
        strokeWidth={3.5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
