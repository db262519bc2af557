import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import type { MediaSource } from './useMediaPicker';

interface CameraButtonProps {
  onPick: (source: MediaSource) => void;
}

export function CameraButton({ onPick }: CameraButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Camera}
      color="textMuted"
      label={t('media.sources.takePhoto')}
      onPress={() => onPick('photoCamera')}
    />
  );
}
