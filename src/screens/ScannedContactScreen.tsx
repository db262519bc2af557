import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { FormLayout } from '../components/FormLayout';
import { LookUpResultAction } from '../contacts/LookUpResultAction';
import { ProfileSummary } from '../contacts/ProfileSummary';
import type { RootScreenProps } from '../navigation/routes';
import { CodeResult } from '../scanner/CodeResult';
import { useScanAction } from '../scanner/useScanAction';
import { useCurrentUser } from '../state/useSession';
import { useLookUpContactCode } from '../users/useContactCode';

export function ScannedContactScreen({ route }: RootScreenProps<'ScannedContact'>) {
  const { code } = route.params;
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const scanAction = useScanAction();
  const { data, error, mutate: lookUpCode } = useLookUpContactCode();
  useEffect(() => lookUpCode(code), [lookUpCode, code]);

  return (
    <CodeResult
      title={t('contacts.add')}
      data={data}
      error={error}
      onRetry={() => lookUpCode(code)}
    >
      {profile =>
        profile.id === currentUserId ? (
          <EmptyState
            icon={QrCode}
            title={t('invites.personal.ownCodeTitle')}
            message={t('invites.personal.ownCode')}
            action={scanAction}
          />
        ) : (
          <FormLayout footer={<LookUpResultAction profile={profile} />}>
            <Card>
              <ProfileSummary profile={profile} />
            </Card>
          </FormLayout>
        )
      }
    </CodeResult>
  );
}
