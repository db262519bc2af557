import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';

import type { Room } from '../api/types';
import { IconButton } from '../components/IconButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { RoomAvatar } from './RoomAvatar';
import { getRoomTitle } from './roomTitle';
import { useUserNames } from './useUserNames';

interface RoomHeaderProps {
  room: Room | undefined;
}

export function RoomHeader({ room }: RoomHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userNames = useUserNames();
  if (!room) return <ScreenHeader title={t('chat.room.title')} onBack={navigation.goBack} />;

  const title = getRoomTitle(room, userNames);
  const isGroup = room.type === 'group';
  return (
    <ScreenHeader
      title={title}
      subtitle={isGroup ? t('groups.memberCount', { count: room.memberCount }) : undefined}
      onBack={navigation.goBack}
      leading={<RoomAvatar room={room} title={title} size={40} />}
      actions={
        <IconButton
          icon={EllipsisVertical}
          label={t('chat.room.info')}
          onPress={() => navigation.navigate('RoomInfo', { roomId: room.id })}
        />
      }
    />
  );
}
