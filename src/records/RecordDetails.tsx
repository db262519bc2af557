import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkRecord } from '../api/types';
import { ApprovalLog } from '../approvals/ApprovalLog';
import { CardAttachments } from '../cards/CardAttachments';
import { CardText } from '../cards/CardText';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { HandoverFacts } from '../handovers/HandoverFacts';
import { HandoverHistory } from '../handovers/HandoverHistory';
import { ConfirmationList } from '../important/ConfirmationList';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { createThemedStyles, spacing } from '../theme';
import { ChecklistRunLog } from './ChecklistRunLog';

export function RecordDetails({
  record: { type, message, approval, checklistRun },
}: {
  record: WorkRecord;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openRoom } = useRoomNavigation();
  const handover = type === 'handover' ? message?.handover : undefined;
  if (checklistRun) return <ChecklistRunLog items={checklistRun.items} />;
  return (
    <>
      {handover && <CardText text={handover.details} links={handover.detailsLinks} />}
      {approval && <CardText text={approval.description} links={approval.descriptionLinks} />}
      <CardAttachments
        items={message?.attachments}
        source={message && { userId: message.senderId, messageId: message.id }}
      />
      {handover && <HandoverFacts handover={handover} />}
      {handover && <HandoverHistory steps={handover.steps} />}
      {approval && <ApprovalLog approval={approval} />}
      {type === 'important' && message && (
        <View style={styles.confirmations}>
          <View style={styles.fullWidth}>
            <ConfirmationList roomId={message.roomId} messageId={message.id} />
          </View>
        </View>
      )}
      {message ? (
        <Button
          variant="secondary"
          label={t('records.showInChat')}
          onPress={() => openRoom(message.roomId, message.seq)}
        />
      ) : (
        <Text variant="secondary" color="textMuted">
          {t('records.messageDeleted')}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  confirmations: { borderTopWidth: 1, borderTopColor: colors.border },
  // Cancels the horizontal padding of the list's rows.
  fullWidth: { marginHorizontal: -spacing.lg },
}));
