import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { AttachmentsField } from '../cards/AttachmentsField';
import { CardHeader } from '../cards/CardHeader';
import { DraftFormScreen } from '../cards/DraftFormScreen';
import { ListCard } from '../cards/ListCard';
import { LongTextField } from '../cards/LongTextField';
import { useDraftForm } from '../cards/useDraftForm';
import { Text } from '../components/Text';
import type { RootScreenProps } from '../navigation/routes';
import { useAddHandoverStep } from '../work/useHandover';

/** Declines a handover with a reason, or marks it done with an optional note and photos. */
export function HandoverStepScreen({ route }: RootScreenProps<'HandoverStep'>) {
  const { roomId, messageId, title, action } = route.params;
  const { t } = useTranslation();
  const addition = useAddHandoverStep();
  const { control, draftFiles, state } = useDraftForm({
    draftKey: `${action}/${messageId}`,
    emptyValues: { note: '' },
    maxFileCount: LIMITS.handoverPhotoMaxCount,
    onSubmit: ({ note }, photos) =>
      addition.mutateAsync({ ...route.params, note: note.trim() || undefined, photos }),
  });

  return (
    <DraftFormScreen
      title={t(`handovers.${action}.title`)}
      roomId={roomId}
      submitLabel={t(`handovers.actions.${action}`)}
      state={state}
    >
      <ListCard label={title}>
        <CardHeader type="handover" />
        <Text variant="lead" weight="semiBold">
          {title}
        </Text>
      </ListCard>
      {action === 'complete' && (
        <AttachmentsField label={t('handovers.complete.photos')} draftFiles={draftFiles} />
      )}
      <LongTextField
        control={control}
        name="note"
        label={t(`handovers.${action}.note`)}
        placeholder={t(`handovers.${action}.placeholder`)}
        limit={LIMITS.commentMaxLength}
        requiredMessage={action === 'decline' ? t('handovers.decline.required') : undefined}
      />
    </DraftFormScreen>
  );
}
