import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { FormLayout } from '../components/FormLayout';
import { LookUpResultAction } from '../contacts/LookUpResultAction';
import { ProfileSummary } from '../contacts/ProfileSummary';
import type { RootScreenProps } from '../navigation/routes';
import { CodeResult } from '../scanner/CodeResult';
import { useCurrentUser } from '../session/useSession';
import { useLookUpContactCode } from '../users/useContactCode';

export function ScannedContactScreen({ route }: RootScreenProps<'ScannedContact'>) {
  const { code } = route.params;
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const { data, error, mutate: lookUpCode } = useLookUpContactCode();
  useEffect(() => lookUpCode(code), [lookUpCode, code]);
  const isOwnCode = data?.id === currentUserId;

  return (
    <CodeResult
      title={t('contacts.add')}
      data={data}
      error={error}
      onRetry={() => lookUpCode(code)}
    >
      {profile => (
        <FormLayout footer={!isOwnCode && <LookUpResultAction profile={profile} />}>
          {isOwnCode ? (
            <Banner inset tone="accent" icon={Info} message={t('invites.personal.ownCode')} />
          ) : (
            <Card>
              <ProfileSummary profile={profile} />
            </Card>
          )}
        </FormLayout>
      )}
    </CodeResult>
  );
}
