import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Handover, HandoverAction } from '../api/types';
import { ActionButtons } from '../cards/ActionButtons';
import type { CardTarget } from '../cards/cardTarget';
import { MemberOptions } from '../cards/MemberOptions';
import type { ButtonVariant } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useErrorToast } from '../components/useErrorToast';
import { useNativeModules } from '../native/NativeModulesContext';
import { useUserNames } from '../users/useUserNames';
import { getHandoverActions } from '../work/handovers';
import { useAddHandoverStep } from '../work/useHandover';
import { useCanManageHandover } from './useCanManageHandover';

/** From left to right. */
const ACTION_ORDER: HandoverAction[] = ['cancel', 'decline', 'reassign', 'accept', 'complete'];

interface HandoverActionsProps {
  target: CardTarget;
  /** With the queued steps applied. */
  handover: Handover;
}

export function HandoverActions({
  target: { roomId, messageId, senderId },
  handover,
}: HandoverActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useNativeModules();
  const { currentUserId, getName } = useUserNames();
  const showError = useErrorToast();
  const canManage = useCanManageHandover(roomId, senderId);
  const addition = useAddHandoverStep();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const [isChoosingAssignee, setIsChoosingAssignee] = useState(false);
  const step = { roomId, messageId, title: handover.title };
  const isDeclined = handover.state === 'declined';

  const commands: Record<HandoverAction, () => void> = {
    accept() {
      if (addition.isPending) return;
      haptics.trigger('success');
      addition.mutateAsync({ ...step, action: 'accept' }).catch(showError);
    },
    decline: () => navigation.navigate('HandoverStep', { ...step, action: 'decline' }),
    complete: () => navigation.navigate('HandoverStep', { ...step, action: 'complete' }),
    reassign: () => setIsChoosingAssignee(true),
    cancel: () =>
      requestConfirmation({
        title: t('handovers.cancellation.title'),
        message: t('handovers.cancellation.message', { title: handover.title }),
        confirmLabel: t('handovers.cancellation.confirm'),
        cancelLabel: t('handovers.cancellation.keep'),
        destructive: true,
        onConfirm: () => addition.mutateAsync({ ...step, action: 'cancel' }),
      }),
  };

  function confirmReassignment(assigneeId: string) {
    requestConfirmation({
      title: t('handovers.reassignment.title', { name: getName(assigneeId) }),
      message: t('handovers.reassignment.message', { title: handover.title }),
      confirmLabel: t('handovers.reassignment.confirm'),
      onConfirm: () => addition.mutateAsync({ ...step, action: 'reassign', assigneeId }),
    });
  }

  function getVariant(action: HandoverAction): ButtonVariant {
    const isNextStep =
      action === 'accept' || action === 'complete' || (action === 'reassign' && isDeclined);
    return isNextStep ? 'primary' : 'secondary';
  }

  const allowedActions = getHandoverActions(handover, currentUserId, canManage);
  const actions = ACTION_ORDER.filter(action => allowedActions.includes(action)).map(action => ({
    label: t(`handovers.actions.${action}`),
    variant: getVariant(action),
    onPress: commands[action],
  }));
  return (
    <>
      <ActionButtons actions={actions} />
      <Sheet
        visible={isChoosingAssignee}
        title={t('handovers.form.assignee')}
        onClose={() => setIsChoosingAssignee(false)}
      >
        <MemberOptions
          roomId={roomId}
          role="radio"
          selectedIds={[]}
          excludedId={isDeclined ? undefined : handover.assigneeId}
          onSelect={confirmReassignment}
        />
      </Sheet>
      {confirmationDialog}
    </>
  );
}
