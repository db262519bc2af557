import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles, radii, spacing } from '../../theme';
import { FilePreview } from './FilePreview';
import { RefusalList } from './RefusalList';
import { ThumbnailStrip } from './ThumbnailStrip';
import type { useSelection } from './useSelection';

interface SelectionPreviewProps {
  selection: ReturnType<typeof useSelection>;
  emptyAction: { label: string; onPress: () => void };
  onAdd?: () => void;
}

/** One large file of a selection, the thumbnails of all, and the files that were refused. */
export function SelectionPreview({ selection, emptyAction, onAdd }: SelectionPreviewProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { files, refusals, removeFile } = selection;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const activeIndex = Math.min(selectedIndex, files.length - 1);
  const activeFile = files[activeIndex];
  return (
    <>
      <RefusalList refusals={refusals} />
      {activeFile ? (
        <>
          <View style={styles.stage}>
            <FilePreview key={activeFile.uri} file={activeFile} />
            <View style={styles.removeButton}>
              <IconButton
                icon={Trash}
                color="onScrim"
                label={t('media.preview.remove', { name: activeFile.name })}
                onPress={() => removeFile(activeFile)}
              />
            </View>
          </View>
          {(files.length > 1 || onAdd) && (
            <ThumbnailStrip
              files={files}
              activeIndex={activeIndex}
              onSelect={setSelectedIndex}
              onAdd={onAdd}
            />
          )}
        </>
      ) : (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('media.preview.emptyTitle')}
          action={emptyAction}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaPlaceholder },
  removeButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
