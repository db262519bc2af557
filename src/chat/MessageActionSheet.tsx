import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message, Room } from '../api/types';
import { createMessagePreview } from '../cache/messagePreview';
import type { ListRowProps } from '../components/ListRow';
import { Sheet, SheetAction } from '../components/Sheet';
import { useCurrentUser } from '../session/useSession';
import { createThemedStyles, radii, spacing } from '../theme';
import { listMessageActions, type MessageAction } from './messageActions';
import { MessageExcerpt } from './MessageExcerpt';
import { useMessageCommands } from './useMessageCommands';

const ACTION_ROWS: Record<MessageAction, Pick<ListRowProps, 'icon' | 'destructive'>> = {
  reply: { icon: Reply },
  copy: { icon: Copy },
  pin: { icon: Pin },
  unpin: { icon: PinOff },
  markImportant: { icon: Siren },
  deleteForMe: { icon: EyeOff, destructive: true },
  deleteForEveryone: { icon: Trash, destructive: true },
};

interface MessageActionSheetProps {
  room: Room;
  /** `undefined` while the sheet is closed. */
  message: Message | undefined;
  onReply: (message: Message) => void;
  onClose: () => void;
}

/** Stays mounted while closed, because its actions run after the sheet has closed. */
export function MessageActionSheet({ room, message, onReply, onClose }: MessageActionSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const { commands, confirmationDialog } = useMessageCommands(room, onReply);
  return (
    <>
      {message && (
        <Sheet visible onClose={onClose}>
          <View style={styles.excerpt}>
            <MessageExcerpt preview={createMessagePreview(message)} lineCount={2} />
          </View>
          {listMessageActions(message, room, currentUserId).map(action => (
            <SheetAction
              key={action}
              {...ACTION_ROWS[action]}
              title={t(`chat.actions.${action}`)}
              onPress={() => commands[action](message)}
            />
          ))}
        </Sheet>
      )}
      {confirmationDialog}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  excerpt: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
