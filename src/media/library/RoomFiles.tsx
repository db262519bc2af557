import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { useRoomMedia } from '../../rooms/useRoomMedia';
import { isVisual } from '../../transfers/mediaItem';
import { FileCard } from '../FileCard';
import { listLibraryEntries } from './libraryEntries';
import { LibraryList } from './LibraryList';
import { useMessageOrigin } from './useMessageOrigin';

export function RoomFiles({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const getOrigin = useMessageOrigin();
  const query = useRoomMedia(roomId, 'files');
  return (
    <LibraryList
      query={query}
      entries={listLibraryEntries(query.data, ({ attachments }) =>
        attachments?.filter(attachment => !isVisual(attachment))
      )}
      emptyIcon={FileText}
      emptyTitle={t('media.library.empty.files')}
      renderEntry={({ key, item, message }) => (
        <FileCard key={key} attachment={item} note={getOrigin(message)} />
      )}
    />
  );
}
