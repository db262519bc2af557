import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { translateErrorCode } from '../i18n/errors';
import type { QueuedHandoverStep, QueuedTick } from '../outbox/entries';
import { useOutbox } from '../outbox/useOutbox';
import { ActionButtons } from './ActionButtons';
import { CardText } from './CardText';

interface RefusedEntryNoticeProps {
  entry: QueuedHandoverStep | QueuedTick;
}

/** Why the server refused a step or a tick, with the note that the user typed for it. */
export function RefusedEntryNotice({ entry }: RefusedEntryNoticeProps) {
  const { t } = useTranslation();
  const { discardEntry, retryEntry } = useOutbox();
  if (!entry.errorCode) return null;
  const isStep = entry.kind === 'handoverStep';
  const action = isStep ? t(`handovers.actions.${entry.action}`) : t('cards.tick');
  const reason = translateErrorCode(entry.errorCode, t);
  return (
    <>
      <Banner
        inset
        tone="danger"
        icon={CircleAlert}
        message={t('cards.refused', { action, reason })}
      />
      {isStep && <CardText text={entry.note ?? ''} />}
      <ActionButtons
        actions={[
          {
            label: t('cards.dismiss'),
            variant: 'secondary',
            onPress: () => discardEntry(entry.id),
          },
          { label: t('common.retry'), variant: 'secondary', onPress: () => retryEntry(entry.id) },
        ]}
      />
    </>
  );
}
