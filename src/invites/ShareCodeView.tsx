import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ShareCode } from '../api/types';
import type { CachedQuery } from '../cache/useCachedQuery';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ErrorState } from '../components/ErrorState';
import { FormLayout } from '../components/FormLayout';
import { ListRow } from '../components/ListRow';
import { QrCode } from '../components/QrCode';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useErrorToast } from '../components/useErrorToast';
import { useNativeModules } from '../native/NativeModulesContext';
import { radii, spacing } from '../theme';

const MAX_CODE_SIZE = 280;
const CODE_WIDTH_RATIO = 0.68;

interface ShareCodeViewProps {
  kind: 'personal' | 'group';
  name: string;
  avatar: ReactNode;
  query: CachedQuery<ShareCode>;
  onReset: () => Promise<void>;
}

/** A QR code with its link, which can be shared, copied and reset. */
export function ShareCodeView({ kind, name, avatar, query, onReset }: ShareCodeViewProps) {
  const { t } = useTranslation();
  const { clipboard, externalApps } = useNativeModules();
  const showToast = useToast();
  const showError = useErrorToast();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const size = Math.min(MAX_CODE_SIZE, Math.round(useSafeAreaFrame().width * CODE_WIDTH_RATIO));
  const url = query.data?.webUrl;

  function shareLink() {
    externalApps.shareText(t(`invites.${kind}.shareText`, { name, url })).catch(showError);
  }

  function copyLink(link: string) {
    clipboard.setText(link).then(() => showToast(t('invites.code.copied')), showError);
  }

  function confirmReset() {
    requestConfirmation({
      title: t('invites.code.resetTitle'),
      message: t(`invites.${kind}.resetMessage`),
      confirmLabel: t('invites.code.resetConfirm'),
      destructive: true,
      onConfirm: () => onReset().then(() => showToast(t('invites.code.resetDone'))),
    });
  }

  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <FormLayout
      footer={
        <Button icon={Share2} label={t('invites.code.share')} disabled={!url} onPress={shareLink} />
      }
    >
      <Card style={styles.card}>
        <View style={styles.identity}>
          {avatar}
          <Text variant="lead" weight="semiBold" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
        </View>
        {url ? (
          <QrCode value={url} size={size} label={t(`invites.${kind}.title`)} />
        ) : (
          <Skeleton width={size} height={size} radius={radii.card} />
        )}
        <Text variant="secondary" color="textMuted" align="center">
          {t(`invites.${kind}.hint`)}
        </Text>
      </Card>
      {url && (
        <Card divided>
          <ListRow icon={Copy} title={t('invites.code.copy')} onPress={() => copyLink(url)} />
          <ListRow icon={RotateCw} title={t('invites.code.reset')} onPress={confirmReset} />
        </Card>
      )}
      {confirmationDialog}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg },
  identity: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
