import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message, Reaction } from '../api/types';
import { Button } from '../components/Button';
import { Sheet, useCloseSheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useOutbox } from '../outbox/useOutbox';
import { useCurrentUser } from '../state/useSession';
import { spacing } from '../theme';
import { PersonRow } from '../users/PersonRow';
import { ReactionIcon } from './ReactionIcon';

interface ReactionsSheetProps {
  /** `undefined` while the sheet is closed. */
  message: Message | undefined;
  onClose: () => void;
}

/** Who reacted to a message, by reaction. */
export function ReactionsSheet({ message, onClose }: ReactionsSheetProps) {
  const { t } = useTranslation();
  const { setReaction } = useOutbox();
  if (!message) return null;
  const { id, roomId, reactions = [] } = message;
  return (
    <Sheet visible title={t('reactions.title')} onClose={onClose}>
      {reactions.map(reaction => (
        <ReactionSection
          key={reaction.type}
          reaction={reaction}
          onRemove={() => setReaction(roomId, id, undefined)}
        />
      ))}
    </Sheet>
  );
}

interface ReactionSectionProps {
  reaction: Reaction;
  onRemove: () => void;
}

function ReactionSection({ reaction: { type, userIds }, onRemove }: ReactionSectionProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const currentUserId = useCurrentUser().id;
  const label = t('reactions.count', { name: t(`reactions.types.${type}`), total: userIds.length });
  const removeButton = (
    <Button variant="text" label={t('reactions.remove')} onPress={() => closeSheet(onRemove)} />
  );
  return (
    <View role="group" aria-label={label}>
      <View style={styles.heading}>
        <ReactionIcon type={type} size={20} />
        <Text variant="secondary" weight="semiBold" color="textMuted">
          {label}
        </Text>
      </View>
      {userIds.map(userId => (
        <PersonRow
          key={userId}
          userId={userId}
          showsStatus={false}
          trailing={userId === currentUserId && removeButton}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
