import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Room } from '../api/types';
import { RoomCallButton } from '../calls/RoomCallButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { useTypingLabel } from '../receipts/useTypingLabel';
import { RoomAvatar } from '../rooms/RoomAvatar';
import { getRoomTitle } from '../rooms/roomTitle';
import { opacities, sizes } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { RoomMenu } from './RoomMenu';

const AVATAR_SIZE = 40;

export function RoomHeader({ room }: { room: Room }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userNames = useUserNames();
  const typingLabel = useTypingLabel(room);

  const title = getRoomTitle(room, userNames);
  const peer = room.peerId ? userNames.profiles[room.peerId] : undefined;
  const peerStatus = peer?.deleted ? undefined : peer?.status;
  const subtitle =
    room.type === 'group'
      ? t('groups.memberCount', { count: room.memberCount })
      : peerStatus && t(`status.options.${peerStatus}`);

  function openInfo() {
    navigation.navigate('RoomInfo', { roomId: room.id });
  }

  return (
    <ScreenHeader
      title={title}
      subtitle={typingLabel ?? subtitle}
      subtitleColor={typingLabel ? 'accent' : undefined}
      onBack={navigation.goBack}
      onTitlePress={openInfo}
      leading={
        <Pressable
          role="button"
          aria-label={t('chat.room.info')}
          hitSlop={(sizes.touchTarget - AVATAR_SIZE) / 2}
          onPress={openInfo}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <RoomAvatar room={room} title={title} size={AVATAR_SIZE} />
        </Pressable>
      }
      actions={
        <>
          <RoomCallButton room={room} />
          <RoomMenu roomId={room.id} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
