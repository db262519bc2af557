import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useNativeModules } from '../native/NativeModulesContext';
import type { CurrentCall } from './callSlice';
import { describeOutcome } from './callText';
import { useCallParty, useConnectionStatus } from './useCallSummary';

function Explanation({ text }: { text: string }) {
  return (
    <Text role="alert" color="textMuted" align="center" style={styles.explanation}>
      {text}
    </Text>
  );
}

/** The one thing that the user needs to know about the call now, if there is one. */
export function CallNotice({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const { permissions } = useNativeModules();
  const { userId, title } = useCallParty(call);
  const connectionStatus = useConnectionStatus(call);

  if (call.outcome === 'ended') return null;
  if (call.outcome) {
    return (
      <>
        <Explanation text={describeOutcome(call.outcome, t).message} />
        {call.outcome === 'microphone_denied' && (
          <Button
            icon={Settings}
            label={t('calls.actions.openSettings')}
            variant="secondary"
            onPress={() => void permissions.openSettings('microphone')}
          />
        )}
      </>
    );
  }
  if (connectionStatus === 'reconnecting' || connectionStatus === 'failed') {
    return <Banner inset icon={WifiOff} message={t(`calls.hints.${connectionStatus}`)} />;
  }
  if (call.participants.some(participant => participant.userId === userId && participant.muted)) {
    const message = t('calls.status.userMuted', { name: title });
    return <Banner inset icon={MicOff} tone="neutral" message={message} />;
  }
  const isAlone = call.phase === 'active' && call.participants.length === 1;
  return isAlone ? <Explanation text={t('calls.hints.alone')} /> : null;
}

const styles = StyleSheet.create({ explanation: { maxWidth: 320 } });
