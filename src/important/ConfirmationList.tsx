import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Confirmation } from '../api/types';
import { CallUserButton } from '../calls/CallUserButton';
import { Icon } from '../components/Icon';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';
import { useConfirmations } from '../rooms/useConfirmations';
import { spacing } from '../theme';
import { PersonListFallback } from '../users/PersonListFallback';
import { PersonRow } from '../users/PersonRow';
import { describeConfirmation } from './confirmationText';

interface ConfirmationListProps {
  roomId: string;
  messageId: string;
}

/** The recipients of an important message: those who have not confirmed, then those who have. */
export function ConfirmationList({ roomId, messageId }: ConfirmationListProps) {
  const { t } = useTranslation();
  const query = useConfirmations(roomId, messageId);
  const confirmations = query.data;

  if (!confirmations) return <PersonListFallback query={query} />;
  if (confirmations.length === 0) {
    return (
      <Text color="textMuted" style={styles.label}>
        {t('important.list.empty')}
      </Text>
    );
  }

  function renderSection(section: 'unconfirmed' | 'confirmed', members: Confirmation[]) {
    if (members.length === 0) return null;
    const label = t(`important.list.${section}`, { count: members.length });
    return (
      <View role="group" aria-label={label}>
        <SectionLabel style={styles.label}>{label}</SectionLabel>
        {members.map(confirmation => (
          <PersonRow
            key={confirmation.userId}
            userId={confirmation.userId}
            // The tick of "available" would read as a confirmation here.
            showsStatus={false}
            subtitle={describeConfirmation(confirmation, t)}
            trailing={
              section === 'confirmed' ? (
                <Icon icon={CircleCheck} color="success" />
              ) : (
                <CallUserButton userId={confirmation.userId} />
              )
            }
          />
        ))}
      </View>
    );
  }

  const unconfirmed = confirmations.filter(({ confirmedAt }) => !confirmedAt);
  const confirmed = confirmations.filter(({ confirmedAt }) => confirmedAt);
  return (
    <>
      {renderSection('unconfirmed', unconfirmed)}
      {renderSection('confirmed', confirmed)}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
