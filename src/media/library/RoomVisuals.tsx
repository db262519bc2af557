import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Skeleton } from '../../components/Skeleton';
import { useRoomMedia } from '../../rooms/useRoomMedia';
import { radii } from '../../theme';
import { isVisual } from '../../transfers/mediaItem';
import { MediaTile } from '../MediaTile';
import { getMessageDetails, useMediaViewer } from '../useMediaViewer';
import { listLibraryEntries } from './libraryEntries';
import { LIBRARY_PADDING, LibraryList } from './LibraryList';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 9;
const CELL_PADDING = 2;

export function RoomVisuals({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const openViewer = useMediaViewer();
  const query = useRoomMedia(roomId, 'visual');
  const entries = listLibraryEntries(query.data, ({ attachments }) =>
    attachments?.filter(isVisual)
  );
  const attachments = entries.map(entry => entry.item);
  const listWidth = useSafeAreaFrame().width - 2 * LIBRARY_PADDING;
  const tileSize = Math.floor(listWidth / COLUMN_COUNT) - 2 * CELL_PADDING;

  return (
    <LibraryList
      query={query}
      entries={entries}
      columnCount={COLUMN_COUNT}
      emptyIcon={Images}
      emptyTitle={t('media.library.empty.visual')}
      skeleton={
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.skeleton}
        >
          {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
            <View key={index} style={styles.cell}>
              <Skeleton width={tileSize} height={tileSize} radius={radii.photo} />
            </View>
          ))}
        </View>
      }
      renderEntry={({ item }, index) => (
        <View style={styles.cell}>
          <MediaTile
            item={item}
            index={index}
            itemCount={entries.length}
            width={tileSize}
            height={tileSize}
            onPress={() =>
              openViewer(
                attachments,
                index,
                entries.map(({ message }) => getMessageDetails(message))
              )
            }
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: LIBRARY_PADDING },
  cell: { padding: CELL_PADDING },
});
