import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { ApproversField, type ApprovalValues } from '../approvals/ApproversField';
import { AttachmentsField } from '../cards/AttachmentsField';
import { DraftFormScreen } from '../cards/DraftFormScreen';
import { LongTextField } from '../cards/LongTextField';
import { useDraftForm } from '../cards/useDraftForm';
import { FormTextField } from '../components/FormTextField';
import { Text } from '../components/Text';
import { createTextRules } from '../components/textRules';
import type { RootScreenProps } from '../navigation/routes';
import { useRoom } from '../rooms/useRooms';
import { useSendApproval } from '../work/useApproval';

export function NewApprovalScreen({ route }: RootScreenProps<'NewApproval'>) {
  const { roomId, refusedCard } = route.params;
  const { t } = useTranslation();
  const { data: room } = useRoom(roomId);
  const sending = useSendApproval(roomId);
  const { control, draftFiles, state } = useDraftForm<ApprovalValues>({
    draftKey: `approval/${roomId}`,
    emptyValues: { subject: '', description: '', approverIds: room?.peerId ? [room.peerId] : [] },
    maxFileCount: LIMITS.attachmentMaxCount,
    refusedCard,
    onSubmit: ({ subject, description, approverIds }, files) =>
      sending.mutateAsync({
        subject: subject.trim(),
        description: description.trim(),
        approverIds,
        files,
      }),
  });

  return (
    <DraftFormScreen
      title={t('approvals.form.screenTitle')}
      roomId={roomId}
      submitLabel={t('approvals.form.submit')}
      state={state}
    >
      <FormTextField
        control={control}
        name="subject"
        label={t('approvals.form.subject')}
        placeholder={t('approvals.form.subjectPlaceholder')}
        rules={createTextRules(
          { limit: LIMITS.titleMaxLength, requiredMessage: t('approvals.form.subjectRequired') },
          t
        )}
      />
      <ApproversField control={control} roomId={roomId} />
      <LongTextField
        control={control}
        name="description"
        label={t('approvals.form.description')}
        placeholder={t('approvals.form.descriptionPlaceholder')}
        limit={LIMITS.detailsMaxLength}
      />
      <AttachmentsField
        allowsFiles
        label={t('approvals.form.attachments')}
        draftFiles={draftFiles}
      />
      <Text variant="secondary" color="textMuted">
        {t('approvals.form.hint')}
      </Text>
    </DraftFormScreen>
  );
}
