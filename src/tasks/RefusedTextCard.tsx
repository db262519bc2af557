import { useTranslation } from 'react-i18next';

import { CardText } from '../cards/CardText';
import { ListCard } from '../cards/ListCard';
import { RefusalNotice } from '../chat/RefusalNotice';
import { Text } from '../components/Text';
import type { QueuedEdit, QueuedMessage } from '../outbox/entries';

/** A refused message or edit whose room the user can no longer open. */
export function RefusedTextCard({ entry }: { entry: QueuedMessage | QueuedEdit }) {
  const { t } = useTranslation();
  const { id, kind, text, files = [], errorCode } = entry;
  const title = t(`tasks.refused.${kind}`);
  return (
    <ListCard label={title}>
      <Text variant="lead" weight="semiBold">
        {title}
      </Text>
      <CardText text={text} />
      <CardText text={files.map(({ name }) => name).join(', ')} />
      {errorCode && <RefusalNotice entryId={id} errorCode={errorCode} />}
    </ListCard>
  );
}
