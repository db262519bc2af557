import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Handover } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useToday } from '../components/useToday';
import { sizes, spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import { formatDueTime } from './dueTime';

/** The assignee and the due time. */
export function HandoverFacts({ handover: { assigneeId, dueAt } }: { handover: Handover }) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const today = useToday();

  function renderFact(icon: LucideIcon, label: string, value: string) {
    return (
      <View accessible aria-label={`${label}, ${value}`} style={styles.fact}>
        <View>
          <Icon icon={icon} color="textMuted" size={sizes.smallIcon} />
        </View>
        <Text variant="secondary" color="textMuted" style={styles.value}>
          {value}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.facts}>
      {renderFact(UserRound, t('handovers.form.assignee'), getName(assigneeId))}
      {dueAt
        ? renderFact(Calendar, t('handovers.due.label'), formatDueTime(new Date(dueAt), today, t))
        : null}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
});
