import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { SummaryStatus } from '../api/types';
import { Banner } from '../components/Banner';
import { FooterButton } from '../components/FooterButton';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';
import { getErrorMessage, translateErrorCode } from '../i18n/errors';
import { useIsOffline } from '../realtime/useIsOffline';
import { useAppSelector } from '../state/hooks';
import { createThemedStyles, spacing } from '../theme';
import { useCreateSummary } from '../work/useSummary';
import { RangePicker } from './RangePicker';
import { SummaryCard } from './SummaryCard';
import { SummaryPlaceholder } from './SummaryPlaceholder';
import { describeQuotaDelay, getDefaultRange } from './summaryRules';

interface SummaryFormProps {
  roomId: string;
  status: SummaryStatus;
}

export function SummaryForm({ roomId, status }: SummaryFormProps) {
  const { latest, remainingCount, retryAfterSeconds = 0 } = status;
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const marker = useAppSelector(state => state.unreadMarkers[roomId]);
  const unreadCount = marker?.unreadCount ?? 0;
  const [range, setRange] = useState(() => getDefaultRange(unreadCount, latest));
  const { mutate: createSummary, isPending, error } = useCreateSummary(roomId);
  const isQuotaUsed = remainingCount === 0;
  const isRepeat = Boolean(error) || latest?.range === range;
  const failure =
    error && error.code !== 'summary_quota_exceeded' ? getErrorMessage(error, t) : undefined;

  function requestSummary() {
    createSummary({ range, afterSeq: range === 'since_read' ? marker?.lastReadSeq : undefined });
  }

  function renderResult() {
    if (isPending) return <SummaryPlaceholder state="pending" />;
    if (latest) return <SummaryCard summary={latest} />;
    return <SummaryPlaceholder state={failure ? 'failed' : 'intro'} />;
  }

  function renderNotice() {
    if (isQuotaUsed) {
      const cause = translateErrorCode('summary_quota_exceeded', t);
      return (
        <Banner
          inset
          icon={Hourglass}
          message={`${cause} ${describeQuotaDelay(retryAfterSeconds, t)}`}
        />
      );
    }
    if (isOffline)
      return <Banner inset tone="neutral" icon={WifiOff} message={t('summary.offline.title')} />;
    return failure && <Banner inset tone="danger" icon={CircleAlert} message={failure} />;
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel>{t('summary.rangeLabel')}</SectionLabel>
        <RangePicker
          value={range}
          unreadCount={unreadCount}
          disabled={isPending}
          onChange={setRange}
        />
        {renderNotice()}
        {renderResult()}
      </ScrollView>
      <Text variant="caption" color="textMuted" align="center" style={styles.quota}>
        {t('summary.remaining', { count: remainingCount })}
      </Text>
      <FooterButton
        icon={isRepeat ? RefreshCw : Sparkles}
        label={t(isRepeat ? 'summary.regenerate' : 'summary.generate')}
        disabled={isPending || isOffline || isQuotaUsed}
        onPress={requestSummary}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  quota: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
