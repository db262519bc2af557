import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { LIMITS } from '../api/limits';
import type { Room } from '../api/types';
import { Icon } from '../components/Icon';
import { IconCircle } from '../components/IconCircle';
import { ListRow } from '../components/ListRow';
import { Skeleton } from '../components/Skeleton';
import { getErrorMessage } from '../i18n/errors';
import { useMembers } from '../rooms/useRooms';
import { createThemedStyles, radii, spacing } from '../theme';
import { sortByName } from '../users/nameOrder';
import { filterByName } from '../users/nameSearch';
import { PersonRow } from '../users/PersonRow';
import { useUserNames } from '../users/useUserNames';
import { canMentionEveryone } from './mentionQuery';
import { EVERYONE } from './mentionRanges';

const AVATAR_SIZE = 36;
/** Three and a half rows, so that the cut row shows that the list scrolls. */
const MAX_HEIGHT = 196;

export interface MentionCandidate {
  userId: string;
  name: string;
}

interface MentionPickerProps {
  room: Room;
  query: string;
  onSelect: (candidate: MentionCandidate) => void;
}

/** The members of a group whose name matches `query`. */
export function MentionPicker({ room, query, onSelect }: MentionPickerProps) {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { currentUserId, getName } = useUserNames();
  const { data: members, error, refetch } = useMembers(room.id);

  const people = (members ?? [])
    .filter(member => member.userId !== currentUserId)
    .map(({ userId }) => ({ userId, name: getName(userId) }));
  const candidates = filterByName(
    [
      { userId: EVERYONE, name: t('mentions.everyone') },
      ...sortByName(people, i18n.language, ({ name }) => name),
    ],
    query,
    ({ userId, name }) => (userId === EVERYONE ? `${name} ${EVERYONE}` : name)
  );
  if (members && candidates.length === 0) return null;

  function renderCandidate(candidate: MentionCandidate) {
    const onPress = () => onSelect(candidate);
    if (candidate.userId !== EVERYONE) {
      return <PersonRow userId={candidate.userId} avatarSize={AVATAR_SIZE} onPress={onPress} />;
    }
    const isAllowed = canMentionEveryone(room);
    return (
      <ListRow
        title={`@${candidate.name}`}
        subtitle={
          isAllowed
            ? t('mentions.everyoneHint')
            : t('mentions.everyoneLimit', { limit: LIMITS.everyoneMentionMaxMembers })
        }
        leading={
          <View style={styles.everyoneIcon}>
            <Icon icon={UsersRound} color={isAllowed ? 'accent' : 'textMuted'} size={20} />
          </View>
        }
        onPress={isAllowed ? onPress : undefined}
      />
    );
  }

  function renderLoadStatus() {
    if (members) return null;
    if (error) {
      return (
        <ListRow
          title={t('common.retry')}
          subtitle={getErrorMessage(error, t)}
          leading={<IconCircle icon={RotateCw} tone="danger" size={AVATAR_SIZE} />}
          onPress={refetch}
        />
      );
    }
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Skeleton width={140} height={14} />
      </View>
    );
  }

  return (
    <FlatList
      aria-label={t('mentions.picker')}
      data={candidates}
      keyExtractor={candidate => candidate.userId}
      renderItem={({ item }) => renderCandidate(item)}
      ListFooterComponent={renderLoadStatus()}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    flexGrow: 0,
    maxHeight: MAX_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  everyoneIcon: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  skeleton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
