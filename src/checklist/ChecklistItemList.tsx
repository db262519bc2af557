import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItem } from 'react-native-reorderable-list';

import { Text } from '../components/Text';
import { sizes, spacing } from '../theme';
import type { ChecklistRow } from '../work/checklist';
import { ChecklistItemRow, type ItemHandlers } from './ChecklistItemRow';
import { DRAG_DELAY_MS } from './DragHandle';
import { useRowReordering } from './useRowReordering';

/** The rows that stay mounted, in screen heights. */
const WINDOW_SIZE = 5;
/** Leaves the rest of a row to taps and the swipe-back gesture. */
const HANDLE_COLUMN = { right: 0, width: sizes.touchTarget + spacing.xxl };
/** The pan must activate after the handle's long press, which it would otherwise cancel. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;
const DRAGGED_ROW_STYLE = { opacity: 1 };

interface ChecklistItemListProps extends ItemHandlers {
  items: ChecklistRow[];
  isDraggable: boolean;
  header: ReactNode;
  onMove: (itemId: string, toIndex: number) => void;
}

/** Virtualized, because a checklist holds up to 500 items. */
export function ChecklistItemList({
  items,
  isDraggable,
  header,
  onMove,
  onToggle,
  onOpenPhoto,
  onOpenOptions,
}: ChecklistItemListProps) {
  const { t } = useTranslation();
  const reordering = useRowReordering(items, onMove);
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .hitSlop(HANDLE_COLUMN)
        .activateAfterLongPress(PAN_DELAY_MS)
        .enabled(isDraggable),
    [isDraggable]
  );
  const lastIndex = items.length - 1;
  const renderItem = useCallback<ReorderableListRenderItem<ChecklistRow>>(
    ({ item, index }) => (
      <ChecklistItemRow
        item={item}
        isDraggable={isDraggable}
        isFirst={index === 0}
        isLast={index === lastIndex}
        onToggle={onToggle}
        onOpenPhoto={onOpenPhoto}
        onOpenOptions={onOpenOptions}
      />
    ),
    [isDraggable, lastIndex, onToggle, onOpenPhoto, onOpenOptions]
  );

  return (
    <ReorderableList
      {...reordering}
      data={items}
      renderItem={renderItem}
      // @ts-expect-error The prop's type is named LegacyPanGesture since Gesture Handler 3.
      panGesture={panGesture}
      cellAnimations={DRAGGED_ROW_STYLE}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        isDraggable ? (
          <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
            {t('checklist.dragHint')}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  hint: { marginTop: spacing.md },
});
