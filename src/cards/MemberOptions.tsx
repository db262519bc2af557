import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../components/Checkbox';
import { ErrorState } from '../components/ErrorState';
import { Icon } from '../components/Icon';
import { ListSkeleton } from '../components/ListSkeleton';
import { SearchField } from '../components/SearchField';
import { useCloseSheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useMembers } from '../rooms/useRooms';
import { spacing } from '../theme';
import { sortByName } from '../users/nameOrder';
import { filterByName } from '../users/nameSearch';
import { PERSON_AVATAR_SIZE, PersonRow } from '../users/PersonRow';
import { useUserNames } from '../users/useUserNames';

const SEARCH_MIN_MEMBER_COUNT = 8;

interface MemberOptionsProps {
  roomId: string;
  /** `radio` closes the sheet before `onSelect` runs. */
  role: 'radio' | 'checkbox';
  selectedIds: string[];
  /** Left out, as the current user always is. */
  excludedId?: string;
  onSelect: (userId: string) => void;
}

/** The content of a sheet that chooses among a room's other members. */
export function MemberOptions({
  roomId,
  role,
  selectedIds,
  excludedId,
  onSelect,
}: MemberOptionsProps) {
  const { t, i18n } = useTranslation();
  const closeSheet = useCloseSheet();
  const { currentUserId, getName } = useUserNames();
  const { data: members, error, refetch } = useMembers(roomId);
  const [query, setQuery] = useState('');

  if (!members) {
    return (
      <View style={styles.placeholder}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton avatarSize={PERSON_AVATAR_SIZE} />
        )}
      </View>
    );
  }

  const userIds = members
    .map(({ userId }) => userId)
    .filter(userId => userId !== currentUserId && userId !== excludedId);
  const matchingIds = filterByName(sortByName(userIds, i18n.language, getName), query, getName);
  const isSearchable = userIds.length >= SEARCH_MIN_MEMBER_COUNT;
  return (
    // A constant minimum height keeps the search field and its first results above the keyboard.
    <View style={isSearchable && styles.searchable}>
      {isSearchable && (
        <SearchField
          label={t('cards.members.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.inset}
        />
      )}
      {matchingIds.length === 0 && (
        <Text color="textMuted" style={styles.inset}>
          {t(query ? 'cards.members.noMatch' : 'cards.members.empty')}
        </Text>
      )}
      {matchingIds.map(userId => {
        const isSelected = selectedIds.includes(userId);
        return (
          <PersonRow
            key={userId}
            userId={userId}
            role={role}
            checked={isSelected}
            trailing={
              role === 'checkbox' ? (
                <Checkbox checked={isSelected} />
              ) : (
                isSelected && <Icon icon={Check} color="accent" />
              )
            }
            onPress={() =>
              role === 'radio' ? closeSheet(() => onSelect(userId)) : onSelect(userId)
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 380 },
  searchable: { minHeight: 560 },
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
