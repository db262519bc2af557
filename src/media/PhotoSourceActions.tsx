import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { SheetAction } from '../components/Sheet';
import type { MediaSource } from './useMediaPicker';

/** The camera and gallery rows of a `Sheet`. */
export function PhotoSourceActions({ onPick }: { onPick: (source: MediaSource) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <SheetAction
        icon={Camera}
        title={t('media.sources.takePhoto')}
        onPress={() => onPick('photoCamera')}
      />
      <SheetAction
        icon={ImageIcon}
        title={t('media.sources.chooseFromGallery')}
        onPress={() => onPick('gallery')}
      />
    </>
  );
}
