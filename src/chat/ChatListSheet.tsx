import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import type { Room } from '../api/types';
import { Sheet, SheetAction } from '../components/Sheet';
import { SafetySheet } from '../safety/SafetySheet';

interface ChatListSheetProps {
  /** `undefined` while the sheet is closed. */
  room: Room | undefined;
  onClose: () => void;
}

/** The Block/Report sheet of a direct room's peer. A group leads to its member list. */
export function ChatListSheet({ room, onClose }: ChatListSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SafetySheet target={room?.peerId ? { userId: room.peerId } : undefined} onClose={onClose} />
      {room?.type === 'group' && (
        <Sheet visible title={room.name} onClose={onClose}>
          <SheetAction
            chevron
            icon={ShieldAlert}
            title={t('safety.blockOrReportMember')}
            onPress={() => navigation.navigate('RoomInfo', { roomId: room.id })}
          />
        </Sheet>
      )}
    </>
  );
}
