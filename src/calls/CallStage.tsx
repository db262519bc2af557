import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '../components/Text';
import { createThemedStyles, radii, spacing } from '../theme';
import { Avatar } from '../users/Avatar';
import { CallNotice } from './CallNotice';
import type { CurrentCall } from './callSlice';
import { ParticipantGrid } from './ParticipantGrid';
import { useCallParty, useStatusText } from './useCallSummary';

const SHORT_WINDOW_HEIGHT = 700;
const MAX_CONTENT_WIDTH = 520;

function StatusLine({ call }: { call: CurrentCall }) {
  const styles = useStyles();
  const statusText = useStatusText(call);
  const hasEnded = call.phase === 'ended';
  return (
    <Text
      role="timer"
      variant="lead"
      weight={hasEnded ? 'semiBold' : 'regular'}
      color={hasEnded ? 'text' : 'textMuted'}
      align="center"
      style={styles.status}
    >
      {statusText}
    </Text>
  );
}

/** Who the call is with and how it is going: a portrait, or the grid of an active group call. */
export function CallStage({ call }: { call: CurrentCall }) {
  const styles = useStyles();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { userId, title, photoId } = useCallParty(call);
  const showsGrid = !userId && call.phase === 'active';
  const isSpeaking =
    call.phase === 'active' &&
    call.participants.some(
      other =>
        other.userId === userId && !other.muted && call.speakingPeerIds.includes(other.peerId)
    );
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        isShort && styles.shortContent,
        !showsGrid && !isShort && styles.portraitContent,
      ]}
    >
      {!showsGrid && (
        <View style={[styles.ring, isSpeaking && styles.speakingRing]}>
          <Avatar
            id={userId ?? call.roomId}
            name={title}
            kind={userId ? 'person' : 'group'}
            photoId={photoId}
            size={isShort ? 80 : 144}
          />
        </View>
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isShort ? 'heading' : 'title'}
          align="center"
          numberOfLines={2}
        >
          {title}
        </Text>
        <StatusLine call={call} />
      </View>
      {showsGrid && <ParticipantGrid call={call} isShort={isShort} />}
      <CallNotice call={call} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  shortContent: { gap: spacing.md },
  portraitContent: { paddingTop: spacing.xxl * 2 },
  ring: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: radii.pill,
  },
  speakingRing: { borderColor: colors.success },
  status: { fontVariant: ['tabular-nums'] },
  titles: { alignSelf: 'stretch' },
}));
