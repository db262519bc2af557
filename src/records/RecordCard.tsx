import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkRecord } from '../api/types';
import { CardSummary } from '../cards/CardSummary';
import { ListCard } from '../cards/ListCard';
import { StateBadge } from '../cards/StateBadge';
import { getPreviewText } from '../chat/previewText';
import { formatDateTime } from '../i18n/dateFormats';
import { useUserNames } from '../users/useUserNames';
import { RecordDetails } from './RecordDetails';

export function RecordCard({ record }: { record: WorkRecord }) {
  const { t } = useTranslation();
  const userNames = useUserNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const { type, state, authorId, createdAt, message, approval, checklistRun } = record;

  function getTitle(): string {
    if (approval) return approval.subject;
    if (message) return message.handover?.title ?? getPreviewText(message, userNames, t);
    const items = checklistRun?.items ?? [];
    return t('records.checklistTitle', {
      doneCount: items.filter(item => item.done).length,
      itemCount: items.length,
    });
  }

  const title = getTitle();
  return (
    <ListCard label={title}>
      <CardSummary
        type={type}
        badge={<StateBadge state={state} />}
        title={title}
        subtitle={`${userNames.getName(authorId)} · ${formatDateTime(new Date(createdAt), t)}`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <RecordDetails record={record} />}
    </ListCard>
  );
}
