import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Forward from 'lucide-react-native/icons/forward';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message, Room } from '../api/types';
import { createMessagePreview } from '../cache/messagePreview';
import { Sheet, SheetAction } from '../components/Sheet';
import { listMessageActions, type MessageAction } from '../messages/messageActions';
import { ReactionPicker } from '../reactions/ReactionPicker';
import { canReactToMessage } from '../rooms/messageRules';
import { useCurrentUser } from '../state/useSession';
import { createThemedStyles, spacing } from '../theme';
import { useProfile } from '../users/useProfiles';
import { MessageActionTile } from './MessageActionTile';
import { MessageExcerpt } from './MessageExcerpt';
import { useMessageCommands, type ComposerCommands } from './useMessageCommands';

const ACTION_STYLES: Record<MessageAction, { icon: LucideIcon; destructive?: boolean }> = {
  reply: { icon: Reply },
  copy: { icon: Copy },
  forward: { icon: Forward },
  edit: { icon: Pencil },
  saveToAlbum: { icon: ImagePlus },
  pin: { icon: Pin },
  unpin: { icon: PinOff },
  markImportant: { icon: Siren },
  deleteForMe: { icon: EyeOff, destructive: true },
  deleteForEveryone: { icon: Trash, destructive: true },
  blockOrReport: { icon: ShieldAlert, destructive: true },
};

/** These share one row, so that the sheet fits the smallest phone. At most four apply at once. */
const TILE_ACTIONS: MessageAction[] = ['reply', 'copy', 'forward', 'edit', 'saveToAlbum'];

interface MessageActionSheetProps extends ComposerCommands {
  room: Room;
  /** `undefined` while the sheet is closed. */
  message: Message | undefined;
  onClose: () => void;
}

/** Stays mounted while closed, because its actions run after the sheet has closed. */
export const MessageActionSheet = memo(function MessageActionSheet({
  room,
  message,
  onClose,
  ...composerCommands
}: MessageActionSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const peer = useProfile(room.peerId);
  const { commands, confirmationDialog, safetySheet } = useMessageCommands(room, composerCommands);
  const actions = message ? listMessageActions(message, room, currentUserId, peer) : [];
  const tileActions = actions.filter(action => TILE_ACTIONS.includes(action));
  const rowActions = actions.filter(action => !TILE_ACTIONS.includes(action));

  function getActionProps(action: MessageAction, target: Message) {
    return {
      ...ACTION_STYLES[action],
      title: t(action === 'blockOrReport' ? 'safety.blockOrReport' : `chat.actions.${action}`),
      onPress: () => commands[action](target),
    };
  }

  return (
    <>
      {message && (
        <Sheet visible onClose={onClose}>
          <View style={styles.excerpt}>
            <MessageExcerpt preview={createMessagePreview(message)} lineCount={2} />
          </View>
          {canReactToMessage(message) && <ReactionPicker message={message} />}
          <View style={styles.tiles}>
            {tileActions.map(action => (
              <MessageActionTile key={action} {...getActionProps(action, message)} />
            ))}
          </View>
          {rowActions.map(action => (
            <SheetAction key={action} {...getActionProps(action, message)} />
          ))}
        </Sheet>
      )}
      {confirmationDialog}
      {safetySheet}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  excerpt: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tiles: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));
