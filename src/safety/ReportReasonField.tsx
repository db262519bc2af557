import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportReason } from '../api/types';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { spacing } from '../theme';

const REASONS: ReportReason[] = ['spam', 'abuse', 'scam', 'other'];

interface ReportReasonFieldProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
  error?: string;
}

export function ReportReasonField({ value, onChange, error }: ReportReasonFieldProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('safety.report.reason')} style={styles.field}>
      <Text variant="secondary" weight="semiBold">
        {t('safety.report.reason')}
      </Text>
      <FieldError message={error} />
      <Card divided>
        {REASONS.map(reason => (
          <ListRow
            key={reason}
            role="radio"
            checked={reason === value}
            title={t(`safety.report.reasons.${reason}.title`)}
            subtitle={t(`safety.report.reasons.${reason}.detail`)}
            trailing={
              reason === value ? (
                <Icon icon={CircleCheck} color="accent" />
              ) : (
                <Icon icon={Circle} color="textMuted" />
              )
            }
            onPress={() => onChange(reason)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
