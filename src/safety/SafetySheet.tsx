import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';

import { Sheet, SheetAction } from '../components/Sheet';
import { PersonRow } from '../users/PersonRow';
import { useIsBlocked } from '../users/useBlocks';
import type { SafetyTarget } from './safetyTarget';
import { useBlockActions } from './useBlockActions';

interface SafetySheetProps {
  /** `undefined` while the sheet is closed. */
  target: SafetyTarget | undefined;
  onClose: () => void;
}

/** Stays mounted while closed, because its actions run after the sheet has closed. */
export function SafetySheet({ target, onClose }: SafetySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useIsBlocked(target?.userId);
  const { confirmAction, confirmationDialog } = useBlockActions();
  const action = isBlocked ? 'unblock' : 'block';
  return (
    <>
      {target && (
        <Sheet visible onClose={onClose}>
          <PersonRow
            userId={target.userId}
            showsStatus={false}
            subtitle={isBlocked ? t('safety.isBlocked') : undefined}
          />
          <SheetAction
            icon={isBlocked ? UserRoundCheck : Ban}
            destructive={!isBlocked}
            title={t(`safety.${action}.action`)}
            subtitle={t(`safety.${action}.detail`)}
            onPress={() => confirmAction(action, target.userId)}
          />
          <SheetAction
            icon={Flag}
            destructive
            title={t('safety.report.action')}
            subtitle={t(target.messageId ? 'safety.report.messageDetail' : 'safety.report.detail')}
            onPress={() => navigation.navigate('Report', target)}
          />
        </Sheet>
      )}
      {confirmationDialog}
    </>
  );
}
