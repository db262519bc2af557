import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet, SheetAction, useCloseSheet } from '../components/Sheet';
import { spacing } from '../theme';
import { AttachTile, type AttachTileProps } from './AttachTile';
import type { MediaSource } from './useMediaPicker';

interface AttachOptionsProps {
  onPick: (source: MediaSource) => void;
  /** Placed after Camera, Gallery and File. The sheet closes before their `onPress` runs. */
  extraTiles?: AttachTileProps[];
}

interface AttachSheetProps extends AttachOptionsProps {
  visible: boolean;
  onClose: () => void;
}

export function AttachSheet({ visible, onClose, ...optionsProps }: AttachSheetProps) {
  return (
    <Sheet visible={visible} onClose={onClose}>
      <AttachOptions {...optionsProps} />
    </Sheet>
  );
}

function AttachOptions({ onPick, extraTiles = [] }: AttachOptionsProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [isChoosingCameraMode, setIsChoosingCameraMode] = useState(false);

  // The system camera opens in one mode and cannot switch to the other.
  if (isChoosingCameraMode) {
    return (
      <>
        <SheetAction
          icon={Camera}
          title={t('media.sources.takePhoto')}
          onPress={() => onPick('photoCamera')}
        />
        <SheetAction
          icon={Video}
          title={t('media.sources.recordVideo')}
          onPress={() => onPick('videoCamera')}
        />
      </>
    );
  }

  const closingTiles: AttachTileProps[] = [
    { icon: ImageIcon, label: t('media.sources.gallery'), onPress: () => onPick('gallery') },
    { icon: Paperclip, label: t('media.sources.file'), onPress: () => onPick('files') },
    ...extraTiles,
  ];
  return (
    <View style={styles.tiles}>
      <AttachTile
        icon={Camera}
        label={t('media.sources.camera')}
        onPress={() => setIsChoosingCameraMode(true)}
      />
      {closingTiles.map(tile => (
        <AttachTile key={tile.label} {...tile} onPress={() => closeSheet(tile.onPress)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
});
