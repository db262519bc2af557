import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { spacing } from '../theme';
import { CallControl } from './CallControl';
import type { CallOutcome, CurrentCall } from './callSlice';
import { OutputControl } from './OutputControl';
import { useCallActions } from './useCall';

/** The user can reach the other side in the chat after these, and can call again. */
const RETRYABLE_OUTCOMES: (CallOutcome | undefined)[] = [
  'declined',
  'busy',
  'missed',
  'connection_failed',
  'network_unavailable',
  'microphone_denied',
  'microphone_unavailable',
  'call_full',
  'rate_limited',
  'internal_error',
];

/** End replaces Answer, and Call again replaces End, so a second or late tap must not reach them. */
const TAP_GUARD_MS = 500;

interface CallControlsProps {
  call: CurrentCall;
  isGroup: boolean;
}

function IncomingControls() {
  const { t } = useTranslation();
  const { answerCall, endCall } = useCallActions();
  return (
    <>
      <CallControl
        icon={PhoneOff}
        label={t('calls.actions.decline')}
        variant="end"
        onPress={endCall}
      />
      <CallControl
        icon={Phone}
        label={t('calls.actions.answer')}
        variant="answer"
        onPress={answerCall}
      />
    </>
  );
}

function LiveControls({ call, isGroup }: CallControlsProps) {
  const { t } = useTranslation();
  const { endCall, setMuted } = useCallActions();
  return (
    <>
      <CallControl
        icon={call.isMuted ? MicOff : Mic}
        label={t('calls.actions.mute')}
        checked={call.isMuted}
        onPress={() => setMuted(!call.isMuted)}
      />
      {call.routes && <OutputControl routes={call.routes} />}
      <CallControl
        icon={PhoneOff}
        label={t(isGroup ? 'calls.actions.leave' : 'calls.actions.end')}
        variant="end"
        onPress={endCall}
      />
    </>
  );
}

function EndedControls({ call, isGroup }: CallControlsProps) {
  const { t } = useTranslation();
  const { startCall, endCall } = useCallActions();
  const { openRoom } = useRoomNavigation();
  return (
    <>
      <CallControl icon={X} label={t('common.close')} onPress={endCall} />
      {RETRYABLE_OUTCOMES.includes(call.outcome) && (
        <>
          <CallControl
            icon={MessageSquare}
            label={t('calls.actions.message')}
            onPress={() => {
              openRoom(call.roomId);
              endCall();
            }}
          />
          <CallControl
            icon={Phone}
            label={t(isGroup ? 'common.retry' : 'calls.actions.callAgain')}
            variant="answer"
            onPress={() => startCall(call.roomId, isGroup ? call.callId : undefined)}
          />
        </>
      )}
    </>
  );
}

export function CallControls(props: CallControlsProps) {
  const { phase } = props.call;
  const controlSet = phase === 'incoming' || phase === 'ended' ? phase : 'live';
  const [enabledSet, setEnabledSet] = useState(controlSet);
  useEffect(() => {
    const timer = setTimeout(() => setEnabledSet(controlSet), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [controlSet]);

  return (
    <View style={[styles.controls, controlSet !== enabledSet && styles.guarded]}>
      {controlSet === 'incoming' && <IncomingControls />}
      {controlSet === 'live' && <LiveControls {...props} />}
      {controlSet === 'ended' && <EndedControls {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  guarded: { pointerEvents: 'none' },
});
