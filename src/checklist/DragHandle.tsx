import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '../components/Icon';
import { useNativeModules } from '../native/NativeModulesContext';
import { createThemedStyles, radii, sizes } from '../theme';

export const DRAG_DELAY_MS = 200;

interface DragHandleProps {
  label: string;
  onPress: () => void;
}

/** A button whose long press starts dragging its row. */
export function DragHandle({ label, onPress }: DragHandleProps) {
  const styles = useStyles();
  const { haptics } = useNativeModules();
  const dragRow = useReorderableDrag();

  function startDrag() {
    haptics.trigger('longPress');
    dragRow();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={DRAG_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={startDrag}
      style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
    >
      <Icon icon={GripVertical} color="textMuted" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.pressed },
}));
