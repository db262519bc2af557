import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../state/hooks';

/** Returns a function that opens a refused card in its form, or `undefined` for another entry. */
export function useCardEditing(entryId: string): (() => void) | undefined {
  const navigation = useNavigation();
  const entry = useAppSelector(({ outbox }) => outbox.find(({ id }) => id === entryId));
  if (entry?.kind !== 'message' || !(entry.handover ?? entry.approval)) return undefined;
  return () =>
    navigation.navigate(entry.handover ? 'NewHandover' : 'NewApproval', {
      roomId: entry.roomId,
      refusedCard: entry,
    });
}
