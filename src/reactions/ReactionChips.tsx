import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Message } from '../api/types';
import { Text } from '../components/Text';
import { useMessageHandlers } from '../messages/MessageHandlers';
import { useCurrentUser } from '../state/useSession';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';
import { ReactionIcon } from './ReactionIcon';

const CHIP_HEIGHT = 28;

interface ReactionChipsProps {
  message: Message;
  isOwn: boolean;
}

/** The counts below a message. Pressing them lists who reacted. */
export function ReactionChips({ message: { id, reactions = [] }, isOwn }: ReactionChipsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const handlers = useMessageHandlers();
  const currentUserId = useCurrentUser().id;
  if (reactions.length === 0) return null;

  const labels = reactions.map(({ type, userIds }) =>
    t(userIds.includes(currentUserId) ? 'reactions.ownCount' : 'reactions.count', {
      name: t(`reactions.types.${type}`),
      total: userIds.length,
    })
  );
  return (
    <Pressable
      role="button"
      aria-label={labels.join(', ')}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() => handlers?.openReactions(id)}
      style={({ pressed }) => [styles.chips, isOwn && styles.ownChips, pressed && styles.pressed]}
    >
      {reactions.map(({ type, userIds }) => (
        <View key={type} style={[styles.chip, userIds.includes(currentUserId) && styles.selected]}>
          <ReactionIcon type={type} size={sizes.smallIcon} />
          <Text variant="secondary" weight="medium">
            {userIds.length}
          </Text>
        </View>
      ))}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: 2,
    marginBottom: spacing.xs,
  },
  ownChips: { justifyContent: 'flex-end' },
  pressed: { opacity: opacities.pressed },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
