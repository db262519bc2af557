import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Call } from '../api/types';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { IconCircle } from '../components/IconCircle';
import { Text } from '../components/Text';
import { useAppSelector } from '../state/hooks';
import { sizes, spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { isLive } from './callSlice';
import { describeCall } from './callText';
import { useCallActions } from './useCall';

const ICON_SIZE = 44;

interface CallCardProps {
  call: Call;
  /** The time of the message. */
  status: ReactNode;
}

function getAppearance(call: Call, isCaller: boolean, isMissed: boolean) {
  if (isMissed) return { icon: PhoneMissed, tone: 'danger' } as const;
  if (call.state === 'active' || call.state === 'ringing') {
    return { icon: PhoneCall, tone: 'success' } as const;
  }
  if (call.kind === 'group') return { icon: Phone, tone: 'neutral' } as const;
  return { icon: isCaller ? PhoneOutgoing : PhoneIncoming, tone: 'neutral' } as const;
}

/** The inside of a call's bubble: the invitation in a group, or the line in a direct chat. */
export function CallCard({ call, status }: CallCardProps) {
  const { t } = useTranslation();
  const { currentUserId, getName } = useUserNames();
  const { startCall } = useCallActions();
  const isCurrent = useAppSelector(
    ({ call: { current } }) => isLive(current) && current.callId === call.id
  );
  const { title, detail, isMissed = false } = describeCall(call, currentUserId, t);
  const isCaller = call.startedBy === currentUserId;
  const isInvitation = call.kind === 'group' && call.state === 'active';
  const canCallBack = call.kind === 'direct' && call.endedAt !== undefined;
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <IconCircle {...getAppearance(call, isCaller, isMissed)} size={ICON_SIZE} />
          <View style={styles.titles}>
            <Text weight="semiBold" color={isMissed ? 'danger' : 'text'}>
              {title}
            </Text>
            <View style={styles.details}>
              <Text variant="secondary" color="textMuted">
                {detail}
              </Text>
              {!isInvitation && status}
            </View>
          </View>
          {canCallBack && (
            <IconButton
              icon={Phone}
              variant="soft"
              label={t(isCaller ? 'calls.actions.callAgain' : 'calls.actions.callBack')}
              onPress={() => startCall(call.roomId)}
            />
          )}
        </View>
        {isInvitation && (
          <Button
            label={t(isCurrent ? 'calls.actions.return' : 'calls.actions.join')}
            variant={isCurrent ? 'secondary' : 'primary'}
            onPress={() => startCall(call.roomId, call.id)}
            style={styles.button}
          />
        )}
      </View>
      {isInvitation && (
        <View style={styles.footer}>
          <Text variant="secondary" color="textMuted" style={styles.titles}>
            {call.participantIds.map(getName).join(', ')}
          </Text>
          {status}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The button takes a line of its own where the summary would be narrower than its basis.
  summary: {
    flexGrow: 100,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
