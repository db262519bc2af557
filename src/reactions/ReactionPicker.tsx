import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Message, ReactionType } from '../api/types';
import { useCloseSheet } from '../components/Sheet';
import { useOutbox } from '../outbox/useOutbox';
import { getUserReaction, REACTION_TYPES } from '../rooms/messageRules';
import { useCurrentUser } from '../state/useSession';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { ReactionIcon } from './ReactionIcon';

const ICON_SIZE = 26;

/** A sheet's row of reactions. Choosing the user's present reaction removes it. */
export function ReactionPicker({ message }: { message: Message }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { setReaction } = useOutbox();
  const ownType = getUserReaction(message, useCurrentUser().id);

  function toggleReaction(type: ReactionType) {
    closeSheet(() => setReaction(message.roomId, message.id, type === ownType ? undefined : type));
  }

  return (
    <View role="radiogroup" aria-label={t('reactions.picker')} style={styles.picker}>
      {REACTION_TYPES.map(type => (
        <Pressable
          key={type}
          role="radio"
          aria-label={t(`reactions.types.${type}`)}
          aria-checked={type === ownType}
          onPress={() => toggleReaction(type)}
          style={({ pressed }) => [
            styles.option,
            type === ownType && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <ReactionIcon type={type} size={ICON_SIZE} />
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.pressed },
}));
