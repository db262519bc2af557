import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { spacing } from '../theme';
import { RecordButton, type HoldAction } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { RecordingHint } from './RecordingHint';
import { useVoiceRecording } from './useVoiceRecording';

/** A shorter hold is a slow tap, as with gloves, and the recording continues after it. */
const MIN_HOLD_MS = 700;

interface VoiceComposerProps {
  roomId: string;
  /** Replaces the microphone button, except during a recording. */
  sendButton?: ReactNode;
  /** The controls for a typed message, which the recording bar replaces. */
  children: ReactNode;
}

/** The composer's row of controls, ending in the microphone button. */
export function VoiceComposer({ roomId, sendButton, children }: VoiceComposerProps) {
  const { state, permissionDialog, ...actions } = useVoiceRecording(roomId);
  const [holdAction, setHoldAction] = useState<HoldAction>();
  const isIdle = state.phase === 'idle';

  function finishHold(action: HoldAction) {
    if (action === 'cancel') {
      actions.discardRecording();
    } else if (state.phase === 'recording' && state.elapsedMs >= MIN_HOLD_MS) {
      void actions.sendRecording();
    }
  }

  return (
    <>
      {!isIdle && <RecordingHint state={state} holdAction={holdAction} />}
      <View style={styles.row}>
        <View style={[styles.row, styles.textControls, !isIdle && styles.hidden]}>{children}</View>
        {!isIdle && (
          <RecordingBar
            state={state}
            isHeld={holdAction !== undefined}
            onStop={actions.stopRecording}
            onDiscard={actions.discardRecording}
          />
        )}
        {(isIdle && sendButton) || (
          <RecordButton
            isIdle={isIdle}
            holdAction={holdAction}
            onHoldChange={setHoldAction}
            onStart={actions.startRecording}
            onSend={actions.sendRecording}
            onRelease={finishHold}
          />
        )}
      </View>
      <DiscardChangesGuard hasChanges={!isIdle} />
      {permissionDialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  textControls: { flex: 1 },
  hidden: { display: 'none' },
});
