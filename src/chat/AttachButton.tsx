import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../components/IconButton';
import { AttachSheet } from '../media/AttachSheet';

interface AttachButtonProps {
  onPick: ComponentProps<typeof AttachSheet>['onPick'];
  onImportant: () => void;
}

/** Opens the attach sheet, and lists the tiles that follow its media tiles. */
export function AttachButton({ onPick, onImportant }: AttachButtonProps) {
  const { t } = useTranslation();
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
        ]}
      />
    </>
  );
}
