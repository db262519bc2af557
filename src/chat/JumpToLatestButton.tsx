import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../components/Badge';
import { IconButton } from '../components/IconButton';
import { createThemedStyles, radii, spacing } from '../theme';

interface JumpToLatestButtonProps {
  unseenCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({ unseenCount, onPress }: JumpToLatestButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const action = t('chat.room.jumpToLatest');
  const label =
    unseenCount > 0 ? `${action}, ${t('chat.unreadCount', { count: unseenCount })}` : action;
  return (
    <View style={styles.button}>
      <IconButton icon={ChevronDown} label={label} onPress={onPress} />
      {unseenCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge value={unseenCount} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: -spacing.md, alignSelf: 'center', pointerEvents: 'none' },
}));
