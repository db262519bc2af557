import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import type { Member, Room } from '../api/types';
import { SheetAction } from '../components/Sheet';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { ProfileSheet } from '../contacts/ProfileSheet';
import { useClearInvite } from '../rooms/useInvite';
import { useRemoveMember, useSetMemberRole } from '../rooms/useRoomMutations';
import { useUserNames } from '../users/useUserNames';
import { canManageGroup } from './membership';

type MemberAction = 'promote' | 'demote' | 'remove';

const actionIcons = { promote: ShieldCheck, demote: ShieldOff, remove: UserRoundX };

interface MemberSheetProps {
  room: Room;
  /** Another member, or `undefined` while the sheet is closed. */
  member: Member | undefined;
  onClose: () => void;
}

/** A member's profile, with the role and removal actions for a group admin. */
export function MemberSheet({ room, member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const setMemberRole = useSetMemberRole(room.id);
  const removeMember = useRemoveMember(room.id);
  const clearInvite = useClearInvite(room.id);
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  function runAction(action: MemberAction, userId: string) {
    if (action === 'remove') return removeMember.mutateAsync(userId).then(clearInvite);
    return setMemberRole.mutateAsync({ userId, role: action === 'promote' ? 'admin' : 'member' });
  }

  function renderAction(action: MemberAction, userId: string) {
    const label = t(`groups.${action}.action`);
    const destructive = action === 'remove';
    return (
      <SheetAction
        icon={actionIcons[action]}
        title={label}
        destructive={destructive}
        onPress={() =>
          requestConfirmation({
            title: t(`groups.${action}.title`, { name: getName(userId) }),
            message: t(`groups.${action}.message`),
            confirmLabel: label,
            destructive,
            onConfirm: () => runAction(action, userId),
          })
        }
      />
    );
  }

  return (
    <>
      <ProfileSheet userId={member?.userId} onClose={onClose}>
        {member && canManageGroup(room) && (
          <>
            {renderAction(member.role === 'admin' ? 'demote' : 'promote', member.userId)}
            {renderAction('remove', member.userId)}
          </>
        )}
      </ProfileSheet>
      {confirmationDialog}
    </>
  );
}
