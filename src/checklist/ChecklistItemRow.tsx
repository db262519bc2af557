import Clock from 'lucide-react-native/icons/clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Checkbox } from '../components/Checkbox';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';
import type { ChecklistRow } from '../work/checklist';
import { DragHandle } from './DragHandle';
import { useTickDescription } from './useTickDescription';

export interface ItemHandlers {
  onToggle: (item: ChecklistRow) => void;
  onOpenPhoto: (item: ChecklistRow) => void;
  onOpenOptions: (item: ChecklistRow) => void;
}

interface ChecklistItemRowProps extends ItemHandlers {
  item: ChecklistRow;
  isDraggable: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const ChecklistItemRow = memo(function ChecklistItemRow({
  item,
  isDraggable,
  isFirst,
  isLast,
  onToggle,
  onOpenPhoto,
  onOpenOptions,
}: ChecklistItemRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tickDescription = useTickDescription()(item);
  const { text, done, isQueued, photo, queuedPhoto } = item;
  const queuedLabel = isQueued ? t('checklist.item.queued') : undefined;
  const caption = tickDescription ?? queuedLabel;
  const shownPhoto = queuedPhoto ?? photo;
  const optionsProps = {
    label: t('checklist.item.options', { text }),
    onPress: () => onOpenOptions(item),
  };

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.divider} />}
      <Pressable
        role="checkbox"
        aria-checked={done}
        aria-label={[text, tickDescription, queuedLabel].filter(Boolean).join(', ')}
        onPress={() => onToggle(item)}
        onLongPress={() => onOpenOptions(item)}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <Checkbox checked={done} color="success" />
        <View style={styles.texts}>
          <Text color={done ? 'textMuted' : 'text'}>{text}</Text>
          {caption && (
            <View style={styles.captionRow}>
              <Text variant="caption" color="textMuted" style={styles.caption}>
                {caption}
              </Text>
              {isQueued && <Icon icon={Clock} color="warning" size={14} />}
            </View>
          )}
        </View>
      </Pressable>
      {shownPhoto && (
        <Pressable
          role={photo ? 'button' : 'img'}
          aria-label={t('checklist.item.photo', { text })}
          disabled={!photo}
          onPress={() => onOpenPhoto(item)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <AttachmentThumbnail attachment={shownPhoto} size={sizes.touchTarget} />
        </Pressable>
      )}
      {isDraggable ? (
        <DragHandle {...optionsProps} />
      ) : (
        <IconButton {...optionsProps} icon={EllipsisVertical} color="textMuted" />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    right: spacing.md,
    height: 1,
    backgroundColor: colors.border,
  },
  toggle: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
  texts: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flexShrink: 1 },
}));
