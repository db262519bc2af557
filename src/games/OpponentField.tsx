import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberOptions } from '../cards/MemberOptions';
import { PickerField } from '../cards/PickerField';
import { Sheet } from '../components/Sheet';
import { useUserNames } from '../users/useUserNames';

interface OpponentFieldProps {
  roomId: string;
  /** A user id, or '' for none. */
  value: string;
  error?: string;
  onChange: (userId: string) => void;
}

export function OpponentField({ roomId, value, error, onChange }: OpponentFieldProps) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('games.invite.opponent');
  return (
    <>
      <PickerField
        label={label}
        icon={UserRound}
        placeholder={t('games.invite.opponentPlaceholder')}
        value={value && getName(value)}
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
        <MemberOptions roomId={roomId} role="radio" selectedIds={[value]} onSelect={onChange} />
      </Sheet>
    </>
  );
}
