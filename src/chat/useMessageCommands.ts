import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Message, Room } from '../api/types';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useErrorToast } from '../components/useErrorToast';
import { listPhotos, type MessageAction } from '../messages/messageActions';
import {
  useDeleteMessage,
  useHideMessage,
  useMarkImportant,
  usePinMessage,
  useUnpinMessage,
} from '../rooms/useMessageMutations';
import { useSafetySheet } from '../safety/useSafetySheet';
import { useCopyMessage } from './useCopyMessage';

export interface ComposerCommands {
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
}

/** Returns what each action of the sheet does. The caller renders both returned elements. */
export function useMessageCommands(room: Room, { onReply, onEdit }: ComposerCommands) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyMessage = useCopyMessage();
  const showError = useErrorToast();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const { openSafetySheet, safetySheet } = useSafetySheet();
  const pinning = usePinMessage(room.id);
  const unpinning = useUnpinMessage(room.id);
  const marking = useMarkImportant(room.id);
  const hiding = useHideMessage(room.id);
  const deletion = useDeleteMessage(room.id);

  const commands: Record<MessageAction, (message: Message) => void> = {
    reply: onReply,
    copy: copyMessage,
    forward: message => navigation.navigate('Forward', { message }),
    edit: onEdit,
    saveToAlbum: message =>
      navigation.navigate('SaveToAlbum', { roomId: room.id, photos: listPhotos(message) }),
    pin({ id }) {
      if (!room.pinnedMessage) {
        pinning.mutate(id, { onError: showError });
        return;
      }
      requestConfirmation({
        title: t('chat.pin.replaceTitle'),
        message: t('chat.pin.replaceMessage'),
        confirmLabel: t('chat.pin.replace'),
        onConfirm: () => pinning.mutateAsync(id),
      });
    },
    unpin: () => unpinning.mutate(undefined, { onError: showError }),
    markImportant: ({ id }) =>
      requestConfirmation({
        title: t('important.markTitle'),
        message: t('important.markMessage'),
        confirmLabel: t('chat.actions.markImportant'),
        onConfirm: () => marking.mutateAsync(id),
      }),
    deleteForMe: ({ id }) =>
      requestConfirmation({
        title: t('chat.deletion.forMeTitle'),
        message: t(
          room.unconfirmedMessageIds?.includes(id)
            ? 'chat.deletion.unconfirmedMessage'
            : 'chat.deletion.forMeMessage'
        ),
        confirmLabel: t('common.delete'),
        destructive: true,
        onConfirm: () => hiding.mutateAsync(id),
      }),
    deleteForEveryone: ({ id, approval }) =>
      requestConfirmation({
        title: t('chat.deletion.forEveryoneTitle'),
        message: t(
          approval?.decisions.length ? 'approvals.deletionNote' : 'chat.deletion.forEveryoneMessage'
        ),
        confirmLabel: t('common.delete'),
        destructive: true,
        onConfirm: () => deletion.mutateAsync(id),
      }),
    blockOrReport: ({ id, senderId }) => openSafetySheet({ userId: senderId, messageId: id }),
  };
  return { commands, confirmationDialog, safetySheet };
}
