import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { ShareCodeView } from '../invites/ShareCodeView';
import type { RootScreenProps } from '../navigation/routes';
import { RoomAvatar } from '../rooms/RoomAvatar';
import { useInvite, useResetInvite } from '../rooms/useInvite';
import { useRoom } from '../rooms/useRooms';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';

export function GroupInviteScreen({ navigation, route }: RootScreenProps<'GroupInvite'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const { data: room, error: roomError } = useRoom(roomId);
  const invite = useInvite(roomId);
  const reset = useResetInvite(roomId);
  const name = room?.name ?? '';
  return (
    <Screen>
      <ScreenHeader
        title={t('invites.group.title')}
        subtitle={room && t('groups.memberCount', { count: room.memberCount })}
        onBack={navigation.goBack}
      />
      <ConnectionBanners />
      <ShareCodeView
        kind="group"
        name={name}
        avatar={room && <RoomAvatar room={room} title={name} size={PERSON_AVATAR_SIZE} />}
        query={{ ...invite, error: roomError ?? invite.error }}
        onReset={reset.mutateAsync}
      />
    </Screen>
  );
}
