import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../api/types';
import { FileCard } from '../media/FileCard';
import { FileSummary } from '../media/FileSummary';
import { MeasuredView } from '../media/MeasuredView';
import { MediaTile } from '../media/MediaTile';
import { useMediaViewer } from '../media/useMediaViewer';
import type { SafetyTarget } from '../safety/safetyTarget';
import { spacing } from '../theme';
import { isVisual } from '../transfers/mediaItem';
import type { StagedFile } from '../transfers/stagedFile';

const COLUMN_COUNT = 3;
const TILE_HEIGHT = 72;
const TILE_GAP = spacing.xs;

interface CardAttachmentsProps {
  /** Attachments open on a press. Staged files, which the server does not have yet, are static. */
  items?: (Attachment | StagedFile)[];
  /** Who sent them, for Block and Report in the viewer. */
  source?: SafetyTarget;
  onLongPress?: () => void;
}

/** One row of photos, followed by the files. */
export function CardAttachments({ items = [], source, onLongPress }: CardAttachmentsProps) {
  const openViewer = useMediaViewer();
  const visuals = items.filter(isVisual);
  const storedVisuals = visuals.filter(item => 'id' in item);

  function renderTiles(rowWidth: number) {
    const width = (rowWidth - TILE_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
    return (
      <View style={styles.tiles}>
        {visuals.slice(0, COLUMN_COUNT).map((item, index) => (
          <MediaTile
            key={index}
            item={item}
            index={index}
            itemCount={visuals.length}
            overflowCount={index === COLUMN_COUNT - 1 ? visuals.length - COLUMN_COUNT : 0}
            width={width}
            height={TILE_HEIGHT}
            onPress={
              'id' in item
                ? () =>
                    openViewer(
                      storedVisuals,
                      index,
                      storedVisuals.map(() => ({ source }))
                    )
                : undefined
            }
            onLongPress={onLongPress}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      {visuals.length > 0 && (
        <View style={styles.row}>
          <MeasuredView>{({ width }) => renderTiles(width)}</MeasuredView>
        </View>
      )}
      {items
        .filter(item => !isVisual(item))
        .map((item, index) =>
          'id' in item ? (
            <FileCard key={index} attachment={item} onLongPress={onLongPress} />
          ) : (
            <FileSummary key={index} item={item} />
          )
        )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { height: TILE_HEIGHT },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
});
