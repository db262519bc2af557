import LinkIcon from 'lucide-react-native/icons/link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { IconCircle } from '../components/IconCircle';
import { ListRow } from '../components/ListRow';
import { getAttachmentSummary } from '../media/attachmentSummary';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { spacing } from '../theme';
import type { MediaItem } from '../transfers/mediaItem';

const ICON_SIZE = 44;

interface ShareSummaryProps {
  files: MediaItem[];
  text: string;
}

/** What is about to be sent, for the header of a `ChatPicker`. */
export function ShareSummary({ files, text }: ShareSummaryProps) {
  const { t } = useTranslation();
  const [firstFile] = files;
  return (
    <Card divided style={styles.card}>
      {firstFile ? (
        <ListRow
          leading={<AttachmentThumbnail attachment={firstFile} size={ICON_SIZE} />}
          title={getAttachmentSummary(firstFile, files.length, t)}
          subtitle={text}
        />
      ) : (
        <ListRow
          leading={
            <IconCircle
              icon={/https?:\/\//i.test(text) ? LinkIcon : MessageSquareText}
              size={ICON_SIZE}
            />
          }
          title={text}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
