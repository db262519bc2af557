import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { VirtualList } from '../components/VirtualList';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { useSortedProfiles } from '../contacts/useSortedProfiles';
import type { RootScreenProps } from '../navigation/routes';
import { useBlockActions } from '../safety/useBlockActions';
import { spacing } from '../theme';
import { PERSON_AVATAR_SIZE, PersonRow } from '../users/PersonRow';
import { useBlockedUsers } from '../users/useBlocks';

export function BlockedUsersScreen({ navigation }: RootScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation();
  const { data: profiles, error, refetch } = useBlockedUsers();
  const sortedProfiles = useSortedProfiles(profiles);
  const { confirmAction, confirmationDialog } = useBlockActions();

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!profiles) return <ListSkeleton avatarSize={PERSON_AVATAR_SIZE} />;
    if (profiles.length === 0) {
      return (
        <EmptyState
          icon={Ban}
          title={t('safety.blockedUsers.emptyTitle')}
          message={t('safety.blockedUsers.emptyMessage')}
        />
      );
    }
    return (
      <VirtualList
        data={sortedProfiles}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text variant="secondary" color="textMuted" style={styles.hint}>
            {t('safety.blockedUsers.hint')}
          </Text>
        }
        renderItem={({ item: { id } }) => (
          <PersonRow
            userId={id}
            showsStatus={false}
            trailing={
              <Button
                variant="secondary"
                label={t('safety.unblock.action')}
                onPress={() => confirmAction('unblock', id)}
              />
            }
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('safety.blockedUsers.title')} onBack={navigation.goBack} />
      <ConnectionBanners />
      {renderContent()}
      {confirmationDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { margin: spacing.lg, marginBottom: spacing.sm } });
