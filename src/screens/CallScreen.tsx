import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallControls } from '../calls/CallControls';
import { CallSafetyButton } from '../calls/CallSafetyButton';
import { callDismissed, callUpdated, type CurrentCall } from '../calls/callSlice';
import { CallStage } from '../calls/CallStage';
import { useCurrentCall } from '../calls/useCall';
import { useCallParty } from '../calls/useCallSummary';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { useAppDispatch } from '../state/hooks';
import { sizes, spacing } from '../theme';

function CallView({ call, onMinimize }: { call: CurrentCall; onMinimize: () => void }) {
  const { t } = useTranslation();
  const { userId } = useCallParty(call);
  return (
    <>
      <View style={styles.header}>
        <View>
          {call.phase !== 'ended' && (
            <IconButton
              icon={ChevronDown}
              label={t('calls.actions.minimize')}
              onPress={onMinimize}
            />
          )}
        </View>
        <CallSafetyButton call={call} />
      </View>
      <CallStage call={call} />
      <CallControls call={call} isGroup={userId === undefined} />
    </>
  );
}

export function CallScreen({ navigation }: RootScreenProps<'Call'>) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const call = useCurrentCall();
  // The last state stays on screen during the closing transition.
  const [shownCall, setShownCall] = useState(call);
  if (call && call !== shownCall) setShownCall(call);

  useFocusEffect(
    useCallback(() => {
      dispatch(callUpdated({ isMinimized: false }));
      return () => void dispatch(callDismissed());
    }, [dispatch])
  );

  const hasCall = call !== undefined;
  useEffect(() => {
    if (!hasCall && isFocused && navigation.isFocused()) navigation.goBack();
  }, [hasCall, isFocused, navigation]);

  return (
    <Screen>{shownCall && <CallView call={shownCall} onMinimize={navigation.goBack} />}</Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
