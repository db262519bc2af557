import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { AttachmentsField } from '../cards/AttachmentsField';
import { DraftFormScreen } from '../cards/DraftFormScreen';
import { LongTextField } from '../cards/LongTextField';
import { useDraftForm } from '../cards/useDraftForm';
import { FormTextField } from '../components/FormTextField';
import { HandoverPickers, type HandoverValues } from '../handovers/HandoverPickers';
import { createTextRules } from '../components/textRules';
import type { RootScreenProps } from '../navigation/routes';
import { useRoom } from '../rooms/useRooms';
import { useSendHandover } from '../work/useHandover';

export function NewHandoverScreen({ route }: RootScreenProps<'NewHandover'>) {
  const { roomId, refusedCard } = route.params;
  const { t } = useTranslation();
  const { data: room } = useRoom(roomId);
  const sending = useSendHandover(roomId);
  const { control, draftFiles, state } = useDraftForm<HandoverValues>({
    draftKey: `handover/${roomId}`,
    emptyValues: { title: '', details: '', assigneeId: room?.peerId ?? '', dueAt: '' },
    maxFileCount: LIMITS.handoverPhotoMaxCount,
    refusedCard,
    onSubmit: ({ title, details, assigneeId, dueAt }, photos) =>
      sending.mutateAsync({
        title: title.trim(),
        details: details.trim(),
        assigneeId,
        dueAt: dueAt || undefined,
        photos,
      }),
  });

  return (
    <DraftFormScreen
      title={t('handovers.form.screenTitle')}
      roomId={roomId}
      submitLabel={t('handovers.form.submit')}
      state={state}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('handovers.form.title')}
        placeholder={t('handovers.form.titlePlaceholder')}
        rules={createTextRules(
          { limit: LIMITS.titleMaxLength, requiredMessage: t('handovers.form.titleRequired') },
          t
        )}
      />
      <HandoverPickers control={control} roomId={roomId} />
      <LongTextField
        control={control}
        name="details"
        label={t('handovers.form.details')}
        placeholder={t('handovers.form.detailsPlaceholder')}
        limit={LIMITS.detailsMaxLength}
      />
      <AttachmentsField label={t('handovers.form.photos')} draftFiles={draftFiles} />
    </DraftFormScreen>
  );
}
