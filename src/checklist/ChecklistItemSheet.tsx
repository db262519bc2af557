import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Expand from 'lucide-react-native/icons/expand';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet, SheetAction } from '../components/Sheet';
import { Text } from '../components/Text';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { PhotoSourceActions } from '../media/PhotoSourceActions';
import { useCurrentUser } from '../state/useSession';
import { spacing } from '../theme';
import { useDeleteChecklistItem, useTickItem, type ChecklistRow } from '../work/useChecklist';
import { useItemPhotoPicker } from './useItemPhotoPicker';

interface ChecklistItemSheetProps {
  roomId: string;
  runId: string;
  items: ChecklistRow[];
  /** `undefined` while the sheet is closed. */
  itemId: string | undefined;
  canEdit: boolean;
  onMove: (itemId: string, toIndex: number) => void;
  onOpenPhoto: (item: ChecklistRow) => void;
  onClose: () => void;
}

/** An item's photo actions, and an admin's edits. Its moves are the alternative to dragging. */
export function ChecklistItemSheet({
  roomId,
  runId,
  items,
  itemId,
  canEdit,
  onMove,
  onOpenPhoto,
  onClose,
}: ChecklistItemSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUserId = useCurrentUser().id;
  const tickItem = useTickItem(roomId);
  const deleteItem = useDeleteChecklistItem(roomId);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const { pickMedia, permissionDialog } = useItemPhotoPicker(roomId, runId, itemId);
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  const canChangePhoto = !item?.photo || item.doneBy === currentUserId;

  function confirmPhotoRemoval({ id, text }: ChecklistRow) {
    requestConfirmation({
      title: t('checklist.removePhoto.title'),
      message: t('checklist.removePhoto.message', { text }),
      confirmLabel: t('media.photo.remove'),
      destructive: true,
      onConfirm: () => tickItem.mutateAsync({ itemId: id, done: true, photo: null }),
    });
  }

  function confirmDeletion({ id, text }: ChecklistRow) {
    requestConfirmation({
      title: t('checklist.delete.title'),
      message: t('checklist.delete.message', { text }),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => deleteItem.mutateAsync(id),
    });
  }

  return (
    <>
      {item && (
        <Sheet visible title={item.text} onClose={onClose}>
          {!item.done && (
            <Text variant="secondary" color="textMuted" style={styles.hint}>
              {t('checklist.item.photoTicks')}
            </Text>
          )}
          {!canChangePhoto && (
            <Text variant="secondary" color="textMuted" style={styles.hint}>
              {t('checklist.item.photoLocked')}
            </Text>
          )}
          {item.photo && (
            <SheetAction
              icon={Expand}
              title={t('checklist.item.viewPhoto')}
              onPress={() => onOpenPhoto(item)}
            />
          )}
          {canChangePhoto && <PhotoSourceActions onPick={pickMedia} />}
          {canChangePhoto && (item.photo ?? item.queuedPhoto) && (
            <SheetAction
              icon={ImageOff}
              title={t('media.photo.remove')}
              onPress={() => confirmPhotoRemoval(item)}
            />
          )}
          {canEdit && (
            <>
              <SheetAction
                icon={Pencil}
                title={t('checklist.item.edit')}
                onPress={() => navigation.navigate('ChecklistItem', { roomId, item })}
              />
              {index > 0 && (
                <SheetAction
                  icon={ArrowUp}
                  title={t('checklist.item.moveUp')}
                  onPress={() => onMove(item.id, index - 1)}
                />
              )}
              {index < items.length - 1 && (
                <SheetAction
                  icon={ArrowDown}
                  title={t('checklist.item.moveDown')}
                  onPress={() => onMove(item.id, index + 1)}
                />
              )}
              <SheetAction
                destructive
                icon={Trash}
                title={t('checklist.delete.action')}
                onPress={() => confirmDeletion(item)}
              />
            </>
          )}
        </Sheet>
      )}
      {confirmationDialog}
      {permissionDialog}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
