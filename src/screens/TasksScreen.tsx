import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Task } from '../api/types';
import { CardListSkeleton } from '../cards/CardListSkeleton';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { OutboxCard } from '../tasks/OutboxCard';
import { TaskCard } from '../tasks/TaskCard';
import { spacing } from '../theme';
import { useTasks, type TaskItem } from '../work/useTasks';

type Row = TaskItem | ComponentProps<typeof OutboxCard>['entry'];

const GROUPS: Task['group'][] = ['for_me', 'waiting'];
/** No-break spaces keep the count with the last word of a title that wraps. */
const COUNT_SEPARATOR = '\u00A0·\u00A0';

export function TasksScreen() {
  const { t } = useTranslation();
  const { openChatList } = useRoomNavigation();
  const { data: tasks, error, refetch, queuedCards, refusedEntries } = useTasks();
  const [group, setGroup] = useState<Task['group']>('for_me');
  const rowsByGroup: Record<Task['group'], Row[]> = {
    for_me: [...refusedEntries, ...(tasks ?? []).filter(task => task.group === 'for_me')],
    waiting: [...queuedCards, ...(tasks ?? []).filter(task => task.group === 'waiting')],
  };
  // As in the tab's badge, a task whose last action is in the outbox is listed but not counted.
  const counts: Record<Task['group'], number> = {
    for_me: rowsByGroup.for_me.filter(row => 'kind' in row || !row.isQueued || row.needsAction)
      .length,
    waiting: rowsByGroup.waiting.length,
  };
  const options = GROUPS.map(value => ({
    value,
    title: [t(`tasks.groups.${value}`), counts[value]].filter(Boolean).join(COUNT_SEPARATOR),
  }));

  function renderContent() {
    if (rowsByGroup[group].length > 0) {
      return (
        <FlatList
          key={group}
          data={rowsByGroup[group]}
          keyExtractor={row => row.id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          renderItem={({ item }) =>
            'kind' in item ? <OutboxCard entry={item} /> : <TaskCard task={item} />
          }
        />
      );
    }
    if (!tasks)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />;
    return (
      <EmptyState
        icon={group === 'for_me' ? CircleCheck : Hourglass}
        tone={group === 'for_me' ? 'success' : undefined}
        title={t(`tasks.empty.${group}.title`)}
        message={t(`tasks.empty.${group}.message`)}
        action={{ label: t('tasks.openChats'), onPress: openChatList }}
      />
    );
  }

  return (
    <Screen insetBottom={false}>
      <ScreenHeader large title={t('common.tabs.tasks')} />
      <ConnectionBanners describeUnsent={count => t('checklist.offlineWithUnsent', { count })} />
      <SegmentedControl
        label={t('common.tabs.tasks')}
        options={options}
        value={group}
        onChange={setGroup}
        style={styles.groups}
      />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.md },
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
