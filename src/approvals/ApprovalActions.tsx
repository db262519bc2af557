import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Approval } from '../api/types';
import { ActionButtons } from '../cards/ActionButtons';
import type { CardTarget } from '../cards/cardTarget';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useIsOffline } from '../realtime/useIsOffline';
import { useCurrentUser } from '../state/useSession';
import { useDecideApproval, useWithdrawApproval } from '../work/useApproval';
import { RejectionDialog } from './RejectionDialog';

interface ApprovalActionsProps {
  target: CardTarget;
  approval: Approval;
}

/** Reject and Approve for an approver who has not decided, and Withdraw for the requester. */
export function ApprovalActions({
  target: { roomId, messageId, senderId },
  approval,
}: ApprovalActionsProps) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const isOffline = useIsOffline();
  const deciding = useDecideApproval(roomId);
  const withdrawal = useWithdrawApproval(roomId);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const [isRejecting, setIsRejecting] = useState(false);
  const { subject, state, pendingApproverIds } = approval;
  const canDecide = pendingApproverIds.includes(currentUserId);
  const canWithdraw = state === 'pending' && senderId === currentUserId;

  function confirmApproval() {
    requestConfirmation({
      title: t('approvals.approvalTitle'),
      message: t('approvals.decisionMessage', { subject }),
      confirmLabel: t('approvals.approve'),
      onConfirm: () => deciding.mutateAsync({ messageId, decision: 'approved' }),
    });
  }

  function confirmWithdrawal() {
    requestConfirmation({
      title: t('approvals.withdrawal.title'),
      message: t('approvals.withdrawal.message', { subject }),
      confirmLabel: t('approvals.withdraw'),
      destructive: true,
      onConfirm: () => withdrawal.mutateAsync(messageId),
    });
  }

  return (
    <>
      {canDecide && (
        <ActionButtons
          actions={[
            {
              label: t('approvals.reject'),
              variant: 'secondary',
              onPress: () => setIsRejecting(true),
            },
            { label: t('approvals.approve'), variant: 'primary', onPress: confirmApproval },
          ]}
        />
      )}
      {canDecide && isOffline && (
        <Text variant="caption" color="warning">
          {t('approvals.offline')}
        </Text>
      )}
      {canWithdraw && (
        <Button variant="secondary" label={t('approvals.withdraw')} onPress={confirmWithdrawal} />
      )}
      <RejectionDialog
        visible={isRejecting}
        subject={subject}
        onReject={comment => deciding.mutateAsync({ messageId, decision: 'rejected', comment })}
        onClose={() => setIsRejecting(false)}
      />
      {confirmationDialog}
    </>
  );
}
