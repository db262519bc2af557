import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useToast } from '../components/Toast';
import { getErrorMessage } from '../i18n/errors';
import { CaptionBar } from '../media/preview/CaptionBar';
import { SelectionPreview } from '../media/preview/SelectionPreview';
import { useSelection } from '../media/preview/useSelection';
import type { RootScreenProps } from '../navigation/routes';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { ChatPicker } from '../sharing/ChatPicker';
import { ShareSummary } from '../sharing/ShareSummary';
import { useDismissShare } from '../transfers/usePendingShare';
import { useSendFiles } from '../transfers/useSendFiles';

/** Previews what another app shared and sends it to chats. A link or text has no preview step. */
export function ShareScreen({ navigation, route }: RootScreenProps<'Share'>) {
  const { share } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { openRoom, openChatList } = useRoomNavigation();
  const dismissShare = useDismissShare();
  const sendFiles = useSendFiles();
  const selection = useSelection(share.files, share.rejectedFiles);
  const hasPreview = share.files.length > 0 || share.rejectedFiles.length > 0 || !share.text.trim();
  const [isPreviewing, setIsPreviewing] = useState(hasPreview);
  const [caption, setCaption] = useState(share.text);
  const { files } = selection;
  const text = caption.trim();

  // Back returns to the preview. It waits during a send, since leaving deletes the shared files.
  usePreventRemove(hasPreview && !isPreviewing && !sendFiles.isSuccess, () => {
    if (!sendFiles.isPending) setIsPreviewing(true);
  });

  const releaseShare = useEffectEvent(() => dismissShare(share.id));
  useEffect(() => () => releaseShare(), []);

  const showDestination = useEffectEvent(([roomId, ...otherRoomIds]: string[]) => {
    if (roomId && otherRoomIds.length === 0) return openRoom(roomId);
    openChatList();
    showToast(t('sharing.sentToCount', { count: otherRoomIds.length + 1 }));
  });

  // Leaving waits for the render that disables `usePreventRemove`.
  const sentRoomIds = sendFiles.isSuccess ? sendFiles.variables.roomIds : undefined;
  useEffect(() => {
    if (sentRoomIds) showDestination(sentRoomIds);
  }, [sentRoomIds]);

  return (
    <Screen>
      <ScreenHeader
        title={t(isPreviewing ? 'sharing.title' : 'sharing.chooseChats')}
        onBack={navigation.goBack}
      />
      {isPreviewing ? (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.preview}>
          <SelectionPreview
            selection={selection}
            emptyAction={{ label: t('common.close'), onPress: navigation.goBack }}
          />
          {files.length > 0 && (
            <CaptionBar
              caption={caption}
              onCaptionChange={setCaption}
              submitLabel={t('sharing.chooseChats')}
              onSubmit={() => setIsPreviewing(false)}
            />
          )}
        </KeyboardAvoidingView>
      ) : (
        <ChatPicker
          header={<ShareSummary files={files} text={text} />}
          isSending={sendFiles.isPending || sendFiles.isSuccess}
          error={sendFiles.error ? getErrorMessage(sendFiles.error, t) : undefined}
          onSend={roomIds => sendFiles.mutate({ roomIds, files, text })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
