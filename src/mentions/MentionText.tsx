import { useTranslation } from 'react-i18next';

import { Text } from '../components/Text';
import { useMessageHandlers } from '../messages/MessageHandlers';
import { useCurrentUser } from '../state/useSession';
import { createThemedStyles } from '../theme';
import { useProfile } from '../users/useProfiles';
import { getMentionLabel } from './mentionLabel';
import { EVERYONE } from './mentionRanges';

interface MentionTextProps {
  userId: string;
  typedText: string;
  onLongPress?: () => void;
}

/** A mention inside a `Text`. One that addresses the reader is marked; any other opens a chat. */
export function MentionText({ userId, typedText, onLongPress }: MentionTextProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const handlers = useMessageHandlers();
  const currentUserId = useCurrentUser().id;
  const label = getMentionLabel({ userId, typedText }, useProfile(userId), t);

  if (userId === currentUserId || userId === EVERYONE) {
    return (
      <Text weight="semiBold" color="accent" style={styles.ownMention}>
        {label}
      </Text>
    );
  }
  return (
    <Text
      role="link"
      weight="semiBold"
      color="accent"
      onPress={() => handlers?.openMention(userId)}
      onLongPress={onLongPress}
    >
      {label}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ownMention: { backgroundColor: colors.accentSoft },
}));
