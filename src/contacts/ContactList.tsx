import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '../api/types';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { SearchField } from '../components/SearchField';
import { VirtualList } from '../components/VirtualList';
import { useScanAction } from '../scanner/useScanAction';
import { spacing } from '../theme';
import { filterByName } from '../users/nameSearch';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';
import { useContacts } from '../users/useContacts';
import { useSortedProfiles } from './useSortedProfiles';

interface ContactListProps {
  /** Shown while the search field is empty. It replaces the actions of the empty state. */
  header?: ReactElement;
  /** Contacts to list after the others, such as those who cannot be selected. */
  trailingIds?: string[];
  renderContact: (contact: Profile) => ReactElement;
}

/** The user's contacts in alphabetical order, with a search field and every loading state. */
export function ContactList({ header, trailingIds = [], renderContact }: ContactListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { data: contacts, error, refetch } = useContacts();
  const sortedContacts = useSortedProfiles(contacts);
  const scanAction = useScanAction();

  const orderedContacts = [
    ...sortedContacts.filter(({ id }) => !trailingIds.includes(id)),
    ...sortedContacts.filter(({ id }) => trailingIds.includes(id)),
  ];
  const matchingContacts = filterByName(orderedContacts, query, contact => contact.displayName);
  const addAction = { label: t('contacts.add'), onPress: () => navigation.navigate('AddContact') };

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!contacts) return <ListSkeleton avatarSize={PERSON_AVATAR_SIZE} />;
  if (contacts.length === 0) {
    return (
      <>
        {header}
        <EmptyState
          icon={UsersRound}
          title={t('contacts.emptyTitle')}
          message={t('contacts.emptyMessage')}
          action={header ? undefined : addAction}
          secondaryAction={header ? undefined : scanAction}
        />
      </>
    );
  }
  return (
    <>
      <SearchField
        label={t('contacts.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matchingContacts.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('contacts.noResultsTitle')}
          message={t('contacts.noResultsMessage')}
          action={addAction}
        />
      ) : (
        <VirtualList
          data={matchingContacts}
          keyExtractor={contact => contact.id}
          renderItem={({ item }) => renderContact(item)}
          ListHeaderComponent={query === '' ? header : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
