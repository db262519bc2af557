import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { ChecklistContent } from '../checklist/ChecklistContent';
import { EmptyState } from '../components/EmptyState';
import { FooterButton } from '../components/FooterButton';
import { IconButton } from '../components/IconButton';
import { useConfirmDialog } from '../components/useConfirmDialog';
import type { RootScreenProps } from '../navigation/routes';
import { ContentFallback } from '../rooms/ContentFallback';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useRoom } from '../rooms/useRooms';
import { useChecklist, useResetChecklist } from '../work/useChecklist';

export function ChecklistScreen({ navigation, route }: RootScreenProps<'Checklist'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const query = useChecklist(roomId);
  const resetChecklist = useResetChecklist(roomId);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const canEdit = useRoom(roomId).data?.role === 'admin';
  const { data: checklist, refusedTicks } = query;

  function confirmReset(runId: string) {
    requestConfirmation({
      title: t('checklist.reset.title'),
      message: t('checklist.reset.message'),
      confirmLabel: t('checklist.reset.confirm'),
      destructive: true,
      onConfirm: () => resetChecklist.mutateAsync(runId),
    });
  }

  return (
    <RoomToolFrame
      roomId={roomId}
      title={t('checklist.title')}
      describeUnsent={count => t('checklist.offlineWithUnsent', { count })}
      actions={
        canEdit &&
        checklist?.items.some(item => item.done) && (
          <IconButton
            icon={RotateCcw}
            label={t('checklist.reset.action')}
            onPress={() => confirmReset(checklist.runId)}
          />
        )
      }
    >
      {!checklist && <ContentFallback query={query} />}
      {checklist?.items.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title={t('checklist.empty.title')}
          message={t(canEdit ? 'checklist.empty.adminMessage' : 'checklist.empty.memberMessage')}
        />
      )}
      {checklist && checklist.items.length > 0 && (
        <ChecklistContent
          roomId={roomId}
          runId={checklist.runId}
          items={checklist.items}
          refusedTicks={refusedTicks}
          canEdit={canEdit}
        />
      )}
      {checklist && canEdit && (
        <FooterButton
          icon={Plus}
          label={t('checklist.item.add')}
          onPress={() => navigation.navigate('ChecklistItem', { roomId })}
        />
      )}
      {confirmationDialog}
    </RoomToolFrame>
  );
}
