import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '../cards/CardText';
import { ListCard } from '../cards/ListCard';
import { UnsentBadge } from '../cards/UnsentBadge';
import { RefusalNotice } from '../chat/RefusalNotice';
import { Text } from '../components/Text';
import type { QueuedEdit, QueuedMessage } from '../outbox/entries';
import { spacing } from '../theme';

/** A refused message or edit whose room the user can no longer open. */
export function RefusedTextCard({ entry }: { entry: QueuedMessage | QueuedEdit }) {
  const { t } = useTranslation();
  const { id, kind, text, files = [], errorCode } = entry;
  const title = t(`tasks.refused.${kind}`);
  return (
    <ListCard label={title}>
      <View style={styles.header}>
        <Text variant="lead" weight="semiBold" style={styles.title}>
          {title}
        </Text>
        <UnsentBadge isRefused />
      </View>
      <CardText text={text} />
      <CardText text={files.map(({ name }) => name).join(', ')} />
      {errorCode && <RefusalNotice entryId={id} errorCode={errorCode} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
