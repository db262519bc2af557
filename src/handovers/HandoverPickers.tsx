import Calendar from 'lucide-react-native/icons/calendar';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberOptions } from '../cards/MemberOptions';
import { PickerField } from '../cards/PickerField';
import { Sheet } from '../components/Sheet';
import { useToday } from '../components/useToday';
import { useUserNames } from '../users/useUserNames';
import { formatDueTime, validateDueTime } from './dueTime';
import { DueTimePicker } from './DueTimePicker';

export interface HandoverValues {
  title: string;
  details: string;
  assigneeId: string;
  /** An ISO time, or '' for none. */
  dueAt: string;
}

interface HandoverPickersProps {
  control: Control<HandoverValues>;
  roomId: string;
}

/** The assignee and the due time of the handover form. */
export function HandoverPickers({ control, roomId }: HandoverPickersProps) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'assignee' | 'dueTime'>();
  const assignee = useController({
    control,
    name: 'assigneeId',
    rules: { required: t('handovers.form.assigneeRequired') },
  });
  const due = useController({
    control,
    name: 'dueAt',
    rules: { validate: value => validateDueTime(value, Date.now(), t) },
  });
  const assigneeId = assignee.field.value;
  const dueAt = due.field.value;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <PickerField
        label={t('handovers.form.assignee')}
        icon={UserRound}
        placeholder={t('handovers.form.assigneePlaceholder')}
        value={assigneeId && getName(assigneeId)}
        error={assignee.fieldState.error?.message}
        onPress={() => setOpenSheet('assignee')}
      />
      <PickerField
        label={t('handovers.due.label')}
        icon={Calendar}
        placeholder={t('handovers.due.none')}
        value={dueAt && formatDueTime(new Date(dueAt), today, t)}
        error={due.fieldState.error?.message}
        onPress={() => setOpenSheet('dueTime')}
      />
      <Sheet
        visible={openSheet === 'assignee'}
        title={t('handovers.form.assignee')}
        onClose={closeSheet}
      >
        <MemberOptions
          roomId={roomId}
          role="radio"
          selectedIds={[assigneeId]}
          onSelect={assignee.field.onChange}
        />
      </Sheet>
      <Sheet
        visible={openSheet === 'dueTime'}
        title={t('handovers.due.label')}
        onClose={closeSheet}
      >
        <DueTimePicker value={dueAt} onChange={due.field.onChange} />
      </Sheet>
    </>
  );
}
