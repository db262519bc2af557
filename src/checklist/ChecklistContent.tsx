import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useConfirmDialog } from '../components/useConfirmDialog';
import { useErrorToast } from '../components/useErrorToast';
import { useStableCallback } from '../components/useStableCallback';
import { useMediaViewer } from '../media/useMediaViewer';
import { useNativeModules } from '../native/NativeModulesContext';
import type { QueuedTick } from '../outbox/entries';
import { useCurrentUser } from '../state/useSession';
import { useMoveChecklistItem, useTickItem, type ChecklistRow } from '../work/useChecklist';
import { ChecklistItemList } from './ChecklistItemList';
import { ChecklistItemSheet } from './ChecklistItemSheet';
import { ChecklistProgress } from './ChecklistProgress';
import { createMove } from './itemMoves';
import { RefusedTickNotice } from './RefusedTickNotice';

interface ChecklistContentProps {
  roomId: string;
  runId: string;
  items: ChecklistRow[];
  refusedTicks: QueuedTick[];
  canEdit: boolean;
}

/** A checklist that has at least one item. */
export function ChecklistContent({
  roomId,
  runId,
  items,
  refusedTicks,
  canEdit,
}: ChecklistContentProps) {
  const { t } = useTranslation();
  const { haptics } = useNativeModules();
  const userId = useCurrentUser().id;
  const showError = useErrorToast();
  const openViewer = useMediaViewer();
  const tickItem = useTickItem(roomId);
  const moveItem = useMoveChecklistItem(roomId);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const [selectedItem, setSelectedItem] = useState<ChecklistRow>();

  const toggleItem = useStableCallback((item: ChecklistRow) => {
    const saveTick = () => tickItem.mutateAsync({ itemId: item.id, done: !item.done });
    const losesRecord = item.done && (item.doneBy !== userId || item.photo || item.queuedPhoto);
    if (losesRecord) {
      requestConfirmation({
        title: t('checklist.untick.title'),
        message: t('checklist.untick.message', { text: item.text }),
        confirmLabel: t('checklist.untick.confirm'),
        destructive: true,
        onConfirm: saveTick,
      });
    } else {
      haptics.trigger('selection');
      saveTick().catch(showError);
    }
  });

  const openPhoto = useStableCallback((item: ChecklistRow) => {
    const entries = items.flatMap(({ id, text, photo }) => (photo ? [{ id, text, photo }] : []));
    openViewer(
      entries.map(entry => entry.photo),
      entries.findIndex(entry => entry.id === item.id),
      entries.map(entry => ({ caption: entry.text }))
    );
  });

  function moveToIndex(itemId: string, toIndex: number) {
    const announcement = t('checklist.item.moved', { position: toIndex + 1, total: items.length });
    moveItem
      .mutateAsync(createMove(items, itemId, toIndex))
      .then(() => AccessibilityInfo.announceForAccessibility(announcement), showError);
  }

  return (
    <>
      <ChecklistItemList
        items={items}
        isDraggable={canEdit}
        header={
          <>
            {refusedTicks.map(tick => (
              <RefusedTickNotice key={tick.id} tick={tick} />
            ))}
            <ChecklistProgress items={items} />
          </>
        }
        onMove={moveToIndex}
        onToggle={toggleItem}
        onOpenPhoto={openPhoto}
        onOpenOptions={setSelectedItem}
      />
      <ChecklistItemSheet
        roomId={roomId}
        runId={runId}
        items={items}
        itemId={selectedItem?.id}
        canEdit={canEdit}
        onMove={moveToIndex}
        onOpenPhoto={openPhoto}
        onClose={() => setSelectedItem(undefined)}
      />
      {confirmationDialog}
    </>
  );
}
