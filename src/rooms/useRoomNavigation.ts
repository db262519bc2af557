import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

export function useRoomNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    function openChatList() {
      navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });
    }

    /**
     * Opens a room directly above the chat list, so that Back skips the screens that led to it.
     * With `seq`, the room opens at that message.
     */
    function openRoom(roomId: string, seq?: number) {
      openChatList();
      navigation.navigate('Room', { roomId, seq });
    }
    return { openChatList, openRoom };
  }, [navigation]);
}
