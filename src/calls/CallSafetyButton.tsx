import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { Sheet, useCloseSheet } from '../components/Sheet';
import { useSafetySheet } from '../safety/useSafetySheet';
import { PersonRow } from '../users/PersonRow';
import type { CurrentCall } from './callSlice';
import { useCallParty } from './useCallSummary';

interface ParticipantListProps {
  userIds: string[];
  onSelect: (userId: string) => void;
}

function ParticipantList({ userIds, onSelect }: ParticipantListProps) {
  const closeSheet = useCloseSheet();
  return userIds.map(userId => (
    <PersonRow
      key={userId}
      chevron
      userId={userId}
      showsStatus={false}
      onPress={() => closeSheet(() => onSelect(userId))}
    />
  ));
}

/** Opens Block/Report for the other user or, in a group, for a chosen participant. */
export function CallSafetyButton({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const { userId: directUserId } = useCallParty(call);
  const { openSafetySheet, safetySheet } = useSafetySheet();
  const [isListOpen, setIsListOpen] = useState(false);
  const otherUserIds = call.participants
    .filter(({ peerId }) => peerId !== call.selfPeerId)
    .map(({ userId }) => userId);
  return (
    <>
      {(directUserId !== undefined || otherUserIds.length > 0) && (
        <IconButton
          icon={EllipsisVertical}
          label={t('safety.blockOrReport')}
          onPress={() =>
            directUserId ? openSafetySheet({ userId: directUserId }) : setIsListOpen(true)
          }
        />
      )}
      <Sheet
        visible={isListOpen}
        title={t('safety.blockOrReport')}
        onClose={() => setIsListOpen(false)}
      >
        <ParticipantList userIds={otherUserIds} onSelect={userId => openSafetySheet({ userId })} />
      </Sheet>
      {safetySheet}
    </>
  );
}
