import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Funnel from 'lucide-react-native/icons/funnel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardListSkeleton } from '../cards/CardListSkeleton';
import { PageLoadStatus } from '../chat/PageLoadStatus';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import type { RootScreenProps } from '../navigation/routes';
import { ExportButton } from '../records/ExportButton';
import { FilterButton } from '../records/FilterButton';
import { RecordCard } from '../records/RecordCard';
import { changeFilterType, listRecordStates, RECORD_TYPES } from '../records/recordFilters';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { spacing } from '../theme';
import { useRecords, type RecordFilter } from '../work/useRecords';

export function RecordsScreen({ route, navigation }: RootScreenProps<'Records'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RecordFilter>({});
  const {
    data: records,
    error,
    refetch,
    hasMore,
    loadMore,
    moreError,
  } = useRecords(roomId, filter);

  function renderContent() {
    if (!records)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />;
    if (records.length === 0) {
      return filter.type || filter.state ? (
        <EmptyState
          icon={Funnel}
          title={t('records.noMatch')}
          action={{ label: t('records.clearFilters'), onPress: () => setFilter({}) }}
        />
      ) : (
        <EmptyState
          icon={ClipboardList}
          title={t('records.emptyTitle')}
          message={t('records.emptyMessage')}
          action={{
            label: t('handovers.form.screenTitle'),
            onPress: () => navigation.navigate('NewHandover', { roomId }),
          }}
        />
      );
    }
    return (
      <>
        <FlatList
          data={records}
          keyExtractor={record => record.id}
          renderItem={({ item }) => <RecordCard record={item} />}
          onEndReached={loadMore}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            hasMore ? (
              <PageLoadStatus
                direction="older"
                hasMore
                hasFailed={moreError !== null}
                onRetry={loadMore}
              />
            ) : null
          }
        />
        <ExportButton roomId={roomId} filter={filter} />
      </>
    );
  }

  return (
    <RoomToolFrame roomId={roomId} title={t('records.title')}>
      <View style={styles.filters}>
        <FilterButton
          label={t('records.type')}
          allTitle={t('records.allTypes')}
          options={RECORD_TYPES.map(value => ({ value, title: t(`cards.types.${value}`) }))}
          value={filter.type}
          onChange={type => setFilter(changeFilterType(filter, type))}
        />
        <FilterButton
          label={t('records.state')}
          allTitle={t('records.allStates')}
          options={listRecordStates(filter.type).map(value => ({
            value,
            title: t(`cards.states.${value}`),
          }))}
          value={filter.state}
          onChange={state => setFilter({ ...filter, state })}
        />
      </View>
      {renderContent()}
    </RoomToolFrame>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
