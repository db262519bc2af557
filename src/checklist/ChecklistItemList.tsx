import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { useStableCallback } from '../chat/useStableCallback';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { useNativeModules } from '../native/NativeModulesContext';
import { durationsMs, spacing } from '../theme';
import type { ChecklistRow } from '../work/checklist';
import { ChecklistItemRow, type ItemHandlers } from './ChecklistItemRow';

interface ChecklistItemListProps extends ItemHandlers {
  items: ChecklistRow[];
  isDraggable: boolean;
  header: ReactNode;
  onMove: (itemId: string, toIndex: number) => void;
}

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
  const { haptics } = useNativeModules();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isDraggingRef = useRef(false);
  // The handle is also the options button, which the release of a drag can press.
  const openOptions = useStableCallback((item: ChecklistRow) => {
    if (!isDraggingRef.current) onOpenOptions(item);
  });
  const renderItem = useCallback<SortableGridRenderItem<ChecklistRow>>(
    ({ item, index }) => (
      <ChecklistItemRow
        item={item}
        isDraggable={isDraggable}
        hasDivider={index > 0}
        onToggle={onToggle}
        onOpenPhoto={onOpenPhoto}
        onOpenOptions={openOptions}
      />
    ),
    [isDraggable, onToggle, onOpenPhoto, openOptions]
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
      <Card style={styles.card}>
        <Sortable.Grid
          customHandle
          data={items}
          renderItem={renderItem}
          scrollableRef={scrollRef}
          overDrag="vertical"
          activeItemScale={1.03}
          enableActiveItemSnap={false}
          activationAnimationDuration={durationsMs.fast}
          dropAnimationDuration={durationsMs.normal}
          onDragStart={() => {
            isDraggingRef.current = true;
            haptics.trigger('longPress');
          }}
          onActiveItemDropped={() => {
            isDraggingRef.current = false;
          }}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) onMove(key, toIndex);
          }}
        />
      </Card>
      {isDraggable && (
        <Text variant="caption" color="textMuted" align="center">
          {t('checklist.dragHint')}
        </Text>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  card: { overflow: 'visible', padding: 0 },
});
