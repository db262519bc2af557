import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { toneColors, type Tone } from '../components/tones';
import { useAppDispatch } from '../state/hooks';
import { opacities, sizes, spacing, useTheme } from '../theme';
import { callUpdated, type CurrentCall } from './callSlice';
import { useCallActions, useCurrentCall } from './useCall';
import { useCallParty, useConnectionStatus, useStatusText } from './useCallSummary';

function BarActions({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const { answerCall, endCall, setMuted } = useCallActions();
  if (call.phase === 'ended') {
    return <IconButton icon={X} label={t('common.close')} onPress={endCall} />;
  }
  const isIncoming = call.phase === 'incoming';
  return (
    <>
      {isIncoming ? (
        <IconButton
          icon={Phone}
          variant="answer"
          label={t('calls.actions.answer')}
          onPress={answerCall}
        />
      ) : (
        <IconButton
          icon={call.isMuted ? MicOff : Mic}
          variant={call.isMuted ? 'filled' : 'plain'}
          label={t(call.isMuted ? 'calls.actions.unmute' : 'calls.actions.mute')}
          onPress={() => setMuted(!call.isMuted)}
        />
      )}
      <IconButton
        icon={PhoneOff}
        variant="end"
        label={t(isIncoming ? 'calls.actions.decline' : 'calls.actions.endCall')}
        onPress={endCall}
      />
    </>
  );
}

function VisibleBar({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { title } = useCallParty(call);
  const statusText = useStatusText(call);
  const liveTone: Tone = useConnectionStatus(call) === 'connected' ? 'success' : 'warning';
  const { foreground, background } = toneColors[call.phase === 'ended' ? 'neutral' : liveTone];
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right + spacing.sm };
  return (
    <View style={[styles.bar, insets, { backgroundColor: colors[background] }]}>
      <Pressable
        role="button"
        aria-label={`${t('calls.actions.returnToCall')}, ${title}, ${statusText}`}
        onPress={() => dispatch(callUpdated({ isMinimized: false }))}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Icon icon={call.phase === 'ended' ? PhoneOff : PhoneCall} color={foreground} />
        <View style={styles.titles}>
          <Text variant="secondary" weight="semiBold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" weight="medium" color={foreground} numberOfLines={1}>
            {statusText}
          </Text>
        </View>
      </Pressable>
      <BarActions call={call} />
    </View>
  );
}

/** The minimised call. It extends under the status bar. */
export function CallBar() {
  const call = useCurrentCall();
  return call?.isMinimized ? <VisibleBar call={call} /> : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: {
    flex: 1,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
