import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The large title of a tab's root screen. */
  large?: boolean;
  onBack?: () => void;
  /** Placed before the title, for example an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  large = false,
  onBack,
  leading,
  actions,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.header, large ? styles.large : styles.compact, onBack && styles.withBack]}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={large ? 'title' : 'body'}
          weight={large ? 'bold' : 'semiBold'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: 60,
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
}));
