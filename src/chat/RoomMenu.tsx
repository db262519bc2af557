import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Sheet, SheetAction } from '../components/Sheet';

const MENU_ITEMS = [
  { route: 'MessageSearch', icon: Search, titleKey: 'chat.room.search' },
  { route: 'Summary', icon: Sparkles, titleKey: 'cards.summarize' },
  { route: 'RoomInfo', icon: Info, titleKey: 'chat.room.info' },
] as const;

export function RoomMenu({ roomId }: { roomId: string }) {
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
            onPress={() => navigation.navigate(route, { roomId })}
          />
        ))}
      </Sheet>
    </>
  );
}
