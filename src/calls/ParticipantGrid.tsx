import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';
import { Avatar } from '../users/Avatar';
import { useUserNames } from '../users/useUserNames';
import type { CurrentCall } from './callSlice';

/** More tiles than this are compact, so that all eight fit on a phone. */
const MAX_LARGE_TILE_COUNT = 4;

interface ParticipantTileProps {
  call: CurrentCall;
  participant: Schemas['CallParticipant'];
  isCompact: boolean;
}

function ParticipantTile({ call, participant, isCompact }: ParticipantTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { profiles, getName } = useUserNames();
  const { peerId, userId } = participant;
  const isMuted = peerId === call.selfPeerId ? call.isMuted : participant.muted;
  const isSpeaking = !isMuted && call.speakingPeerIds.includes(peerId);
  const linkStatus = call.linkStatuses[peerId] ?? 'connected';
  const linkText = linkStatus === 'connected' ? undefined : t(`calls.status.${linkStatus}`);
  const name = getName(userId);
  const label = [
    name,
    linkText,
    isMuted && t('calls.status.muted'),
    isSpeaking && t('calls.status.speaking'),
  ];
  return (
    <View
      role="listitem"
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.cell}
    >
      <View style={[styles.tile, isCompact && styles.compactTile]}>
        <View style={linkText ? styles.dimmed : undefined}>
          <Avatar
            id={userId}
            name={profiles[userId]?.displayName ?? name}
            photoId={profiles[userId]?.avatarId}
            size={isCompact ? 48 : 76}
          />
        </View>
        <View style={styles.nameRow}>
          <Text weight="semiBold" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {isMuted && (
            <View>
              <Icon icon={MicOff} color="textMuted" size={sizes.smallIcon} />
            </View>
          )}
        </View>
        {linkText && (
          <Text
            variant="caption"
            color={linkStatus === 'failed' ? 'danger' : 'textMuted'}
            align="center"
            style={styles.linkText}
          >
            {linkText}
          </Text>
        )}
        {isSpeaking && <View style={styles.speakingOutline} />}
      </View>
    </View>
  );
}

/** The participants of a group call in joining order, with this user last. */
export function ParticipantGrid({ call, isShort }: { call: CurrentCall; isShort: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const participants = [
    ...call.participants.filter(({ peerId }) => peerId !== call.selfPeerId),
    ...call.participants.filter(({ peerId }) => peerId === call.selfPeerId),
  ];
  return (
    <View role="list" aria-label={t('calls.participants')} style={styles.grid}>
      {participants.map(participant => (
        <ParticipantTile
          key={participant.peerId}
          call={call}
          participant={participant}
          isCompact={isShort || participants.length > MAX_LARGE_TILE_COUNT}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    margin: -spacing.xs,
  },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 172,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactTile: { minHeight: 108, gap: spacing.xs },
  speakingOutline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 3,
    borderColor: colors.success,
    borderRadius: radii.card,
  },
  dimmed: { opacity: opacities.disabled },
  nameRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  linkText: { marginTop: -spacing.xs },
}));
