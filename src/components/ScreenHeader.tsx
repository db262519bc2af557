import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createThemedStyles, opacities, sizes, spacing, type ColorName } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The large title of a tab's root screen. */
  large?: boolean;
  onBack?: () => void;
  /** Placed before the title, for example an avatar. */
  leading?: ReactNode;
  /** For touch only. `leading` offers the same action to screen readers. */
  onTitlePress?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  large = false,
  onBack,
  leading,
  onTitlePress,
  actions,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.header, large ? styles.large : styles.compact, onBack && styles.withBack]}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onTitlePress}
        style={({ pressed }) => [styles.titles, pressed && onTitlePress && styles.pressed]}
      >
        <Text
          role="heading"
          variant={large ? 'title' : 'body'}
          weight={large ? 'bold' : 'semiBold'}
          numberOfLines={subtitle || large ? 1 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Pressable>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { paddingRight: spacing.lg },
  compact: { paddingRight: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  withBack: { paddingLeft: spacing.xs },
  leading: { marginRight: spacing.md },
  titles: { flex: 1 },
  pressed: { opacity: opacities.pressed },
}));
