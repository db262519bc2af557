import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { Banner } from '../components/Banner';
import { SingleFieldForm } from '../components/SingleFieldForm';
import type { RootScreenProps } from '../navigation/routes';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { useAddChecklistItem, useEditChecklistItem } from '../work/useChecklist';

export function ChecklistItemScreen({ route }: RootScreenProps<'ChecklistItem'>) {
  const { roomId, item } = route.params;
  const { t } = useTranslation();
  const [addedText, setAddedText] = useState<string>();
  const addItem = useAddChecklistItem(roomId);
  const editItem = useEditChecklistItem(roomId);

  function saveItem(text: string) {
    return item ? editItem.mutateAsync({ itemId: item.id, text }) : addItem.mutateAsync(text);
  }

  async function addAndContinue(text: string) {
    await addItem.mutateAsync(text);
    setAddedText(text);
  }

  return (
    <RoomToolFrame roomId={roomId} title={t(item ? 'checklist.item.edit' : 'checklist.item.add')}>
      <SingleFieldForm
        name="text"
        label={t('checklist.item.label')}
        hint={t('checklist.item.hint')}
        initialText={item?.text}
        limit={LIMITS.titleMaxLength}
        requiredMessage={t('checklist.item.required')}
        submitLabel={t('common.save')}
        onSubmit={saveItem}
        repeatAction={
          item ? undefined : { label: t('checklist.item.addAnother'), onSubmit: addAndContinue }
        }
      >
        {addedText && (
          <Banner
            inset
            tone="success"
            icon={CircleCheck}
            message={t('checklist.item.added', { text: addedText })}
          />
        )}
      </SingleFieldForm>
    </RoomToolFrame>
  );
}
