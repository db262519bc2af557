import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '../api/types';
import { Log, LogEntry } from '../cards/LogEntry';
import { describeTapTime } from '../important/confirmationText';
import { MediaTile } from '../media/MediaTile';
import { useMediaViewer } from '../media/useMediaViewer';
import { useUserNames } from '../users/useUserNames';

export function ChecklistRunLog({ items }: { items: ChecklistItem[] }) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const openViewer = useMediaViewer();
  const photos = items.flatMap(item => item.photo ?? []);
  const details = items
    .filter(item => item.photo)
    .map(({ text, doneBy }) => ({
      caption: text,
      source: doneBy ? { userId: doneBy } : undefined,
    }));
  return (
    <Log>
      {items.map(({ id, text, done, doneBy, doneAt, receivedAt, photo }) => (
        <LogEntry
          key={id}
          icon={done ? CircleCheck : CircleDashed}
          color={done ? 'success' : 'textMuted'}
          title={text}
          status={
            doneBy && doneAt
              ? `${getName(doneBy)} · ${describeTapTime(doneAt, receivedAt, t)}`
              : t('records.notTicked')
          }
        >
          {photo && (
            <View style={styles.photo}>
              <MediaTile
                item={photo}
                index={photos.indexOf(photo)}
                itemCount={photos.length}
                width={96}
                height={72}
                onPress={() => openViewer(photos, photos.indexOf(photo), details)}
              />
            </View>
          )}
        </LogEntry>
      ))}
    </Log>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'flex-start' },
});
