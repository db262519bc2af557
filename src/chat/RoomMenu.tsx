import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Sheet, SheetAction } from '../components/Sheet';

const MENU_ITEMS = [
  { route: 'MessageSearch', icon: Search, titleKey: 'chat.room.search' },
  { route: 'Checklist', icon: ListChecks, titleKey: 'checklist.title' },
  { route: 'NotesAndAlbums', icon: NotebookText, titleKey: 'notes.library.title' },
  { route: 'Records', icon: ClipboardList, titleKey: 'records.title' },
  { route: 'Summary', icon: Sparkles, titleKey: 'cards.summarize' },
  { route: 'RoomInfo', icon: Info, titleKey: 'chat.room.info' },
] as const;

export const RoomMenu = memo(function RoomMenu({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('chat.room.menu')} onPress={openMenu} />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)}>
        {MENU_ITEMS.map(({ route, icon, titleKey }) => (
          <SheetAction
            key={route}
            icon={icon}
            title={t(titleKey)}
            // A room that was opened from its search returns to those results.
            onPress={() =>
              navigation.navigate(route, { roomId }, { pop: route === 'MessageSearch' })
            }
          />
        ))}
      </Sheet>
    </>
  );
});
