import { useTranslation } from 'react-i18next';

import type { Message, Room } from '../api/types';
import { useToast } from '../components/Toast';
import { useNativeModules } from '../native/NativeModulesContext';
import {
  useDeleteMessage,
  useHideMessage,
  useMarkImportant,
  usePinMessage,
  useUnpinMessage,
} from '../rooms/useMessageMutations';
import type { MessageAction } from './messageActions';
import { resolveMentions } from './previewText';
import { useConfirmation } from './useConfirmation';
import { useErrorToast } from './useErrorToast';
import { useUserNames } from './useUserNames';

/** Returns what each action of the sheet does. The caller renders `confirmationDialog`. */
export function useMessageCommands(room: Room, onReply: (message: Message) => void) {
  const { t } = useTranslation();
  const { clipboard } = useNativeModules();
  const userNames = useUserNames();
  const showToast = useToast();
  const showError = useErrorToast();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const pinning = usePinMessage(room.id);
  const unpinning = useUnpinMessage(room.id);
  const marking = useMarkImportant(room.id);
  const hiding = useHideMessage(room.id);
  const deletion = useDeleteMessage(room.id);

  const commands: Record<MessageAction, (message: Message) => void> = {
    reply: onReply,
    copy(message) {
      clipboard
        .setText(resolveMentions(message, userNames, t))
        .then(() => showToast(t('chat.message.copied')), showError);
    },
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
    deleteForEveryone: ({ id }) =>
      requestConfirmation({
        title: t('chat.deletion.forEveryoneTitle'),
        message: t('chat.deletion.forEveryoneMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
        onConfirm: () => deletion.mutateAsync(id),
      }),
  };
  return { commands, confirmationDialog };
}
