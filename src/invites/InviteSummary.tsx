import { useTranslation } from 'react-i18next';

import type { InvitePreview } from '../api/types';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { Avatar } from '../users/Avatar';
import { IdentitySummary, SUMMARY_AVATAR_SIZE } from '../users/IdentitySummary';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';

interface InviteSummaryProps {
  invite: InvitePreview;
}

export function InviteSummary({ invite }: InviteSummaryProps) {
  const { roomId, name, memberCount, admins, isMember } = invite;
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <IdentitySummary
          avatar={<Avatar id={roomId} name={name} kind="group" size={SUMMARY_AVATAR_SIZE} />}
          name={name}
          caption={t('invites.join.memberCount', { count: memberCount })}
        />
      </Card>
      <Section title={t('invites.join.admins')}>
        <Card divided>
          {admins.map(({ id, displayName, avatarId }) => (
            <ListRow
              key={id}
              title={displayName}
              leading={
                <Avatar id={id} name={displayName} photoId={avatarId} size={PERSON_AVATAR_SIZE} />
              }
            />
          ))}
        </Card>
      </Section>
      <Text variant="secondary" color="textMuted">
        {t(isMember ? 'invites.join.isMember' : 'invites.join.hint')}
      </Text>
    </>
  );
}
