import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Dices from 'lucide-react-native/icons/dices';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import Stamp from 'lucide-react-native/icons/stamp';
import { memo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../components/IconButton';
import { AttachSheet } from '../media/AttachSheet';

interface AttachButtonProps {
  roomId: string;
  onPick: ComponentProps<typeof AttachSheet>['onPick'];
  onImportant: () => void;
}

/** Opens the attach sheet, and lists the tiles that follow its media tiles. */
export const AttachButton = memo(function AttachButton({
  roomId,
  onPick,
  onImportant,
}: AttachButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton icon={Plus} label={t('chat.composer.attach')} onPress={openSheet} />
      <AttachSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={onPick}
        extraTiles={[
          { icon: Siren, label: t('important.label'), color: 'warning', onPress: onImportant },
          {
            icon: ArrowLeftRight,
            label: t('cards.types.handover'),
            color: 'success',
            onPress: () => navigation.navigate('NewHandover', { roomId }),
          },
          {
            icon: Stamp,
            label: t('cards.types.approval'),
            color: 'success',
            onPress: () => navigation.navigate('NewApproval', { roomId }),
          },
          {
            icon: ListChecks,
            label: t('cards.types.checklist'),
            color: 'success',
            onPress: () => navigation.navigate('Checklist', { roomId }),
          },
          {
            icon: Dices,
            label: t('games.label'),
            onPress: () => navigation.navigate('NewGame', { roomId }),
          },
        ]}
      />
    </>
  );
});
