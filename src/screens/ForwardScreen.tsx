import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createMessagePreview } from '../cache/messagePreview';
import { MessageExcerpt } from '../chat/MessageExcerpt';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useToast } from '../components/Toast';
import type { RootScreenProps } from '../navigation/routes';
import { useOutbox } from '../outbox/useOutbox';
import { ChatPicker } from '../sharing/ChatPicker';
import { spacing } from '../theme';

/** Queues a copy of a message for each chosen chat, and returns to the chat that it came from. */
export function ForwardScreen({ navigation, route }: RootScreenProps<'Forward'>) {
  const { message } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { forwardMessage } = useOutbox();
  // Disables Send during the closing transition.
  const [isQueued, setIsQueued] = useState(false);

  function forwardToRooms(roomIds: string[]) {
    setIsQueued(true);
    forwardMessage(message, roomIds);
    showToast(t('sharing.sentToCount', { count: roomIds.length }));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('forwarding.title')} onBack={navigation.goBack} />
      <ChatPicker
        header={
          <Card style={styles.excerpt}>
            <MessageExcerpt preview={createMessagePreview(message)} lineCount={2} />
          </Card>
        }
        isSending={isQueued}
        onSend={forwardToRooms}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginHorizontal: spacing.lg, marginTop: spacing.md, padding: spacing.md },
});
