import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { MemberOptions } from '../cards/MemberOptions';
import { PickerField } from '../cards/PickerField';
import { Button } from '../components/Button';
import { Sheet, useCloseSheet } from '../components/Sheet';
import { useMembers } from '../rooms/useRooms';
import { spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';

export interface ApprovalValues {
  subject: string;
  description: string;
  approverIds: string[];
}

interface ApproversFieldProps {
  control: Control<ApprovalValues>;
  roomId: string;
}

function DoneButton() {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Button
      label={t('approvals.form.done')}
      onPress={() => closeSheet(Keyboard.dismiss)}
      style={styles.done}
    />
  );
}

export function ApproversField({ control, roomId }: ApproversFieldProps) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const { data: members } = useMembers(roomId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {
    field: { value: approverIds, onChange },
    fieldState,
  } = useController({
    control,
    name: 'approverIds',
    rules: { required: t('approvals.form.approversRequired') },
  });

  function toggleApprover(userId: string) {
    // A draft can name someone who has left the room, and who has no row to deselect.
    const keptIds = approverIds.filter(
      id => id !== userId && members?.some(member => member.userId === id)
    );
    onChange(approverIds.includes(userId) ? keptIds : [...keptIds, userId]);
  }

  return (
    <>
      <PickerField
        label={t('approvals.form.approvers')}
        icon={UsersRound}
        placeholder={t('approvals.form.approversPlaceholder')}
        value={approverIds.map(getName).join(', ')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        footer={<DoneButton />}
        title={t('approvals.form.approvers')}
        onClose={() => setIsSheetVisible(false)}
      >
        <MemberOptions
          roomId={roomId}
          role="checkbox"
          selectedIds={approverIds}
          onSelect={toggleApprover}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  done: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
