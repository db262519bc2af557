import { StackActions, useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiError, ApiErrorCode } from '../api/errors';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Skeleton } from '../components/Skeleton';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { getErrorMessage } from '../i18n/errors';
import { spacing } from '../theme';
import { SUMMARY_AVATAR_SIZE } from '../users/IdentitySummary';

const INVALID_CODE_ERRORS: ApiErrorCode[] = [
  'contact_code_invalid',
  'invite_invalid',
  'desktop_link_invalid',
];

/** Reports whether the server refused the code itself, so that a retry cannot succeed. */
export function isInvalidCodeError(error: ApiError | null): boolean {
  return error !== null && INVALID_CODE_ERRORS.includes(error.code);
}

interface CodeResultProps<Data> {
  title: string;
  data: Data | undefined;
  error: ApiError | null;
  onRetry: () => void;
  children: (data: Data) => ReactNode;
}

/** The screen that a code or link opens, with its loading, invalid and error states. */
export function CodeResult<Data>({ title, data, error, onRetry, children }: CodeResultProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderContent() {
    if (isInvalidCodeError(error)) {
      return (
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t('invites.scanner.invalidTitle')}
          message={getErrorMessage(error, t)}
          action={{
            label: t('invites.scanner.scanAgain'),
            onPress: () => navigation.dispatch(StackActions.replace('Scanner')),
          }}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    if (data !== undefined) return children(data);
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
        <Card style={styles.skeleton}>
          <Skeleton width={SUMMARY_AVATAR_SIZE} height={SUMMARY_AVATAR_SIZE} />
          <Skeleton width={180} height={20} />
          <Skeleton width={100} height={14} />
        </Card>
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ConnectionBanners />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { padding: spacing.lg },
  skeleton: { alignItems: 'center', gap: spacing.lg, padding: spacing.xxl },
});
