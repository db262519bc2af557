import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member, Room } from '../api/types';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { SwitchRow } from '../components/SwitchRow';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useErrorToast } from '../components/useErrorToast';
import { useLeaveRoom, useSetRoomMuted } from '../rooms/useRoomMutations';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { useSafetySheet } from '../safety/useSafetySheet';
import { spacing } from '../theme';
import { canManageGroup, getLeaveMessageKey } from './membership';

interface RoomActionsProps {
  room: Room;
  members: Member[];
}

export function RoomActions({ room, members }: RoomActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openChatList } = useRoomNavigation();
  const showError = useErrorToast();
  const setMuted = useSetRoomMuted(room.id);
  const leaveRoom = useLeaveRoom(room.id);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const { openSafetySheet, safetySheet } = useSafetySheet();
  const { id: roomId, name = '', peerId } = room;

  function confirmLeaving() {
    requestConfirmation({
      title: t('groups.leave.title', { name }),
      message: t(getLeaveMessageKey(room, members)),
      confirmLabel: t('groups.leave.confirm'),
      destructive: true,
      onConfirm: () => leaveRoom.mutateAsync().then(openChatList),
    });
  }

  return (
    <>
      <Card divided style={styles.card}>
        <SwitchRow
          icon={BellOff}
          title={t('groups.mute')}
          value={setMuted.isPending ? setMuted.variables : room.muted}
          onValueChange={muted => setMuted.mutate(muted, { onError: showError })}
        />
        {canManageGroup(room) && (
          <ListRow
            chevron
            icon={UserRoundPlus}
            title={t('groups.picker.addMembers')}
            onPress={() => navigation.navigate('AddMembers', { roomId })}
          />
        )}
        {canManageGroup(room) && (
          <ListRow
            chevron
            icon={QrCode}
            title={t('invites.group.title')}
            onPress={() => navigation.navigate('GroupInvite', { roomId })}
          />
        )}
        {canManageGroup(room) && (
          <ListRow
            chevron
            icon={Pencil}
            title={t('groups.name.rename')}
            onPress={() => navigation.navigate('RenameGroup', { roomId, name })}
          />
        )}
        {room.type === 'group' && (
          <ListRow
            destructive
            icon={LogOut}
            title={t('groups.leave.action')}
            onPress={confirmLeaving}
          />
        )}
        {peerId && (
          <ListRow
            destructive
            icon={ShieldAlert}
            title={t('safety.blockOrReport')}
            onPress={() => openSafetySheet({ userId: peerId })}
          />
        )}
      </Card>
      {safetySheet}
      {confirmationDialog}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg },
});
