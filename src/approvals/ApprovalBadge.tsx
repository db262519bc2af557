import { useTranslation } from 'react-i18next';

import type { Approval } from '../api/types';
import { StateBadge } from '../cards/StateBadge';
import { Badge } from '../components/Badge';

export function ApprovalBadge({
  approval: { state, decisions, approverIds },
}: {
  approval: Approval;
}) {
  const { t } = useTranslation();
  if (state !== 'pending' || approverIds.length === 1) return <StateBadge state={state} />;
  return (
    <Badge
      tone="warning"
      value={t('approvals.progress', {
        approvedCount: decisions.length,
        approverCount: approverIds.length,
      })}
    />
  );
}
