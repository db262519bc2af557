import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '../components/Text';
import { opacities, spacing } from '../theme';
import { Avatar } from '../users/Avatar';
import { useProfile } from '../users/useProfiles';

export const SENDER_AVATAR_SIZE = 32;

interface SenderAvatarProps {
  senderId: string;
  onPress: (userId: string) => void;
}

export function SenderAvatar({ senderId, onPress }: SenderAvatarProps) {
  const { t } = useTranslation();
  const { name, avatarId } = useSender(senderId);
  return (
    <Pressable
      role="button"
      aria-label={t('chat.room.openProfile', { name })}
      hitSlop={spacing.sm}
      onPress={() => onPress(senderId)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Avatar id={senderId} name={name} photoId={avatarId} size={SENDER_AVATAR_SIZE} />
    </Pressable>
  );
}

export function SenderName({ senderId }: { senderId: string }) {
  const { name } = useSender(senderId);
  return (
    <Text variant="caption" weight="semiBold" color="textMuted" numberOfLines={1}>
      {name}
    </Text>
  );
}

function useSender(senderId: string) {
  const { t } = useTranslation();
  const profile = useProfile(senderId);
  return { name: profile?.displayName ?? t('chat.unknownUser'), avatarId: profile?.avatarId };
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
