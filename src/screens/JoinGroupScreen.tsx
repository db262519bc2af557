import { useTranslation } from 'react-i18next';

import type { InvitePreview } from '../api/types';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { getErrorMessage } from '../i18n/errors';
import { InviteSummary } from '../invites/InviteSummary';
import type { RootScreenProps } from '../navigation/routes';
import { useInvitePreview, useJoinByInvite } from '../rooms/useInvite';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { CodeResult, isInvalidCodeError } from '../scanner/CodeResult';

export function JoinGroupScreen({ route }: RootScreenProps<'JoinGroup'>) {
  const { code } = route.params;
  const { t } = useTranslation();
  const { openRoom } = useRoomNavigation();
  const { data, error, refetch } = useInvitePreview(code);
  const joining = useJoinByInvite();

  function enterGroup({ isMember, roomId }: InvitePreview) {
    if (isMember) openRoom(roomId);
    else joining.mutate(code, { onSuccess: room => openRoom(room.id) });
  }

  return (
    <CodeResult
      title={t('invites.join.title')}
      data={data}
      error={isInvalidCodeError(joining.error) ? joining.error : error}
      onRetry={refetch}
    >
      {invite => (
        <FormLayout
          footer={
            <>
              <FieldError message={joining.error ? getErrorMessage(joining.error, t) : undefined} />
              <Button
                label={t(invite.isMember ? 'invites.join.open' : 'invites.join.submit')}
                loading={joining.isPending}
                onPress={() => enterGroup(invite)}
              />
            </>
          }
        >
          <InviteSummary invite={invite} />
        </FormLayout>
      )}
    </CodeResult>
  );
}
