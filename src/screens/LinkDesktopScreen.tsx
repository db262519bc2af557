import Monitor from 'lucide-react-native/icons/monitor';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApproveDesktopLink, usePreviewDesktopLink } from '../account/useDevices';
import { FormIntro } from '../auth/FormIntro';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { IconCircle } from '../components/IconCircle';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { getErrorMessage } from '../i18n/errors';
import type { RootScreenProps } from '../navigation/routes';
import { CodeResult, isInvalidCodeError } from '../scanner/CodeResult';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';

export function LinkDesktopScreen({ navigation, route }: RootScreenProps<'LinkDesktop'>) {
  const { code } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { data: link, error, mutate: loadPreview } = usePreviewDesktopLink();
  const approval = useApproveDesktopLink();
  useEffect(() => loadPreview(code), [loadPreview, code]);

  function approveLink(name: string) {
    approval.mutate(code, {
      onSuccess() {
        showToast(t('devices.link.done', { name }));
        navigation.popTo('Devices');
      },
    });
  }

  return (
    <CodeResult
      title={t('devices.link.action')}
      data={link}
      error={isInvalidCodeError(approval.error) ? approval.error : error}
      onRetry={() => loadPreview(code)}
    >
      {({ deviceName }) => (
        <FormLayout
          footer={
            <>
              <FieldError
                message={approval.error ? getErrorMessage(approval.error, t) : undefined}
              />
              <Button
                label={t('devices.link.confirm')}
                loading={approval.isPending}
                onPress={() => approveLink(deviceName)}
              />
              <Button variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />
            </>
          }
        >
          <FormIntro title={t('devices.link.title')} />
          <Card divided>
            <ListRow
              title={deviceName}
              leading={<IconCircle icon={Monitor} size={PERSON_AVATAR_SIZE} />}
            />
          </Card>
          <Banner inset icon={ShieldAlert} message={t('devices.link.warning')} />
          <Text variant="secondary" color="textMuted">
            {t('devices.link.message')}
          </Text>
        </FormLayout>
      )}
    </CodeResult>
  );
}
