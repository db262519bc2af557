import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

import { Icon } from '../components/Icon';
import { createThemedStyles, opacities, radii, sizes } from '../theme';

const HOLD_DELAY_MS = 300;
const CANCEL_DISTANCE = 80;
/** Larger than any screen, so that a hold ends only when the finger lifts. */
const RETENTION_DISTANCE = 4000;

/** What releasing the held button does. */
export type HoldAction = 'send' | 'cancel';

interface RecordButtonProps {
  isIdle: boolean;
  holdAction: HoldAction | undefined;
  onHoldChange: (action: HoldAction | undefined) => void;
  onStart: () => void;
  onSend: () => void;
  onRelease: (action: HoldAction) => void;
}

/** A tap starts a recording and a second tap sends it. A hold records until its release. */
export function RecordButton({
  isIdle,
  holdAction,
  onHoldChange,
  onStart,
  onSend,
  onRelease,
}: RecordButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const originXRef = useRef(0);
  const isCancelling = holdAction === 'cancel';
  const heldIcon = isCancelling ? Trash : Mic;

  function startHold({ nativeEvent }: GestureResponderEvent) {
    if (!isIdle) return onSend();
    originXRef.current = nativeEvent.pageX;
    onHoldChange('send');
    onStart();
  }

  function updateHold({ nativeEvent }: GestureResponderEvent) {
    if (!holdAction) return;
    onHoldChange(originXRef.current - nativeEvent.pageX > CANCEL_DISTANCE ? 'cancel' : 'send');
  }

  function endHold() {
    if (!holdAction) return;
    onHoldChange(undefined);
    onRelease(holdAction);
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isIdle ? 'voice.recorder.start' : 'voice.recorder.send')}
      cancelable={false}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={RETENTION_DISTANCE}
      onPress={() => (isIdle ? onStart() : onSend())}
      onLongPress={startHold}
      onPressMove={updateHold}
      onPressOut={endHold}
      style={({ pressed }) => [styles.target, pressed && !holdAction && styles.pressed]}
    >
      <View style={[styles.circle, holdAction && styles.held, isCancelling && styles.cancelling]}>
        <Icon icon={isIdle || holdAction ? heldIcon : SendHorizontal} color="onAccent" />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    // The icon changes during a hold, and a touch whose target is removed loses its events.
    pointerEvents: 'none',
  },
  held: { transform: [{ scale: 1.2 }] },
  cancelling: { backgroundColor: colors.danger },
  pressed: { opacity: opacities.pressed },
}));
