import { useTranslation } from 'react-i18next';

import type { Handover } from '../api/types';
import { StateBadge } from '../cards/StateBadge';
import { Badge } from '../components/Badge';
import { useCurrentTime } from '../components/useCurrentTime';
import { isOverdue } from '../work/handovers';
import { formatOverdue } from './dueTime';

export function HandoverBadge({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const { dueAt, state } = handover;
  // A declined handover needs a new assignee before its due time matters.
  if (!dueAt || state === 'declined' || !isOverdue(handover, nowMs))
    return <StateBadge state={state} />;
  return <Badge tone="danger" value={formatOverdue(dueAt, nowMs, t)} />;
}
