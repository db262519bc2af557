import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import type { Approval } from '../api/types';
import { Log, LogEntry } from '../cards/LogEntry';
import { formatDateTime } from '../i18n/dateFormats';
import { useUserNames } from '../users/useUserNames';

/** The decisions in the order in which they were made, then the approvers who made none. */
export function ApprovalLog({
  approval: { state, approverIds, decisions, closedAt },
}: {
  approval: Approval;
}) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const undecidedIds = approverIds.filter(id => !decisions.some(({ userId }) => userId === id));
  return (
    <Log>
      {decisions.map(({ userId, decision, at, comment }) => (
        <LogEntry
          key={userId}
          icon={decision === 'approved' ? CircleCheck : CircleX}
          color={decision === 'approved' ? 'success' : 'danger'}
          title={getName(userId)}
          status={`${t(`cards.states.${decision}`)} · ${formatDateTime(new Date(at), t)}`}
          note={comment}
        />
      ))}
      {undecidedIds.map(userId => (
        <LogEntry
          key={userId}
          icon={CircleDashed}
          color="textMuted"
          title={getName(userId)}
          status={t(state === 'pending' ? 'approvals.waiting' : 'approvals.noDecision')}
        />
      ))}
      {(state === 'withdrawn' || state === 'cancelled') && closedAt ? (
        <LogEntry
          icon={Ban}
          color="textMuted"
          title={t(`approvals.closure.${state}`)}
          status={formatDateTime(new Date(closedAt), t)}
        />
      ) : null}
    </Log>
  );
}
