import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { useRooms } from '../rooms/useRooms';
import { useBlockUser, useUnblockUser } from '../users/useBlocks';
import { useUserNames } from '../users/useUserNames';

/** Blocks and unblocks after a confirmation. The caller renders `confirmationDialog`. */
export function useBlockActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openChatList } = useRoomNavigation();
  const { getName } = useUserNames();
  const { data: rooms } = useRooms();
  const showToast = useToast();
  const blocking = useBlockUser();
  const unblocking = useUnblockUser();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  function isDirectRoomOpen(userId: string): boolean {
    const room = rooms?.find(({ peerId }) => peerId === userId);
    if (!room) return false;
    const routes = navigation.getState()?.routes ?? [];
    return routes.some(({ params }) => params && 'roomId' in params && params.roomId === room.id);
  }

  // Blocking hides the direct room, so its screens have nothing left to show.
  async function blockUser(userId: string) {
    const closesRoom = isDirectRoomOpen(userId);
    await blocking.mutateAsync(userId);
    if (closesRoom) openChatList();
  }

  function confirmAction(action: 'block' | 'unblock', userId: string) {
    const name = getName(userId);
    requestConfirmation({
      title: t(`safety.${action}.title`, { name }),
      message: t(`safety.${action}.message`),
      confirmLabel: t(`safety.${action}.action`),
      destructive: action === 'block',
      async onConfirm() {
        await (action === 'block' ? blockUser(userId) : unblocking.mutateAsync(userId));
        showToast(t(`safety.${action}.done`, { name }));
      },
    });
  }
  return { confirmAction, confirmationDialog };
}
