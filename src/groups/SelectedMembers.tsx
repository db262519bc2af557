import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';
import { Avatar } from '../users/Avatar';
import { useProfiles } from '../users/useProfiles';
import { useUserNames } from '../users/useUserNames';

interface SelectedMembersProps {
  userIds: string[];
  onDeselect: (userId: string) => void;
}

/** The selection as removable chips, newest first. */
export function SelectedMembers({ userIds, onDeselect }: SelectedMembersProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const profiles = useProfiles();
  return (
    <FlatList
      horizontal
      data={[...userIds].reverse()}
      keyExtractor={userId => userId}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      renderItem={({ item: userId }) => (
        <Pressable
          role="button"
          aria-label={t('groups.picker.deselect', { name: getName(userId) })}
          onPress={() => onDeselect(userId)}
          style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
        >
          <Avatar
            id={userId}
            name={getName(userId)}
            photoId={profiles[userId]?.avatarId}
            size={32}
          />
          <Text variant="secondary" weight="medium" numberOfLines={1} style={styles.name}>
            {getName(userId)}
          </Text>
          <Icon icon={X} color="textMuted" size={sizes.smallIcon} />
        </Pressable>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { opacity: opacities.pressed },
  name: { maxWidth: 110 },
}));
