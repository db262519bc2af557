import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { LIMITS } from '../api/limits';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useGuardedExit } from '../components/useGuardedExit';
import { getErrorMessage } from '../i18n/errors';
import { AttachSheet } from '../media/AttachSheet';
import { CaptionBar } from '../media/preview/CaptionBar';
import { SelectionPreview } from '../media/preview/SelectionPreview';
import { useSelection } from '../media/preview/useSelection';
import { useMediaPicker } from '../media/useMediaPicker';
import type { RootScreenProps } from '../navigation/routes';
import { getRoomTitle } from '../rooms/roomTitle';
import { useDraft } from '../rooms/useDraft';
import { useRoom } from '../rooms/useRooms';
import { useSendFiles } from '../transfers/useSendFiles';
import { useUserNames } from '../users/useUserNames';

export function SendMediaScreen({ navigation, route }: RootScreenProps<'SendMedia'>) {
  const { roomId, files: pickedFiles, important } = route.params;
  const { t } = useTranslation();
  const { data: room } = useRoom(roomId);
  const userNames = useUserNames();
  const [{ replyTo }, updateDraft] = useDraft(roomId);
  const { isExiting, exitScreen } = useGuardedExit();
  const sendFiles = useSendFiles();
  const selection = useSelection(pickedFiles);
  const [caption, setCaption] = useState('');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { files } = selection;
  const text = caption.trim();
  const remainingCount = LIMITS.attachmentMaxCount - files.length;
  const { pickMedia, permissionDialog } = useMediaPicker({
    maxCount: remainingCount,
    allowsVideos: true,
    onPicked: selection.addFiles,
    onCapturingChange: isCapturing => updateDraft({ isCapturing }),
  });

  function handleQueued() {
    updateDraft({ replyTo: undefined, important: false });
    exitScreen();
  }

  function sendSelection() {
    sendFiles.mutate(
      { roomIds: [roomId], files, text, replyTo, important },
      { onSuccess: handleQueued }
    );
  }

  function openSheet() {
    setIsSheetVisible(true);
  }

  return (
    <Screen>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.content}>
        <ScreenHeader
          title={
            room
              ? t('media.preview.title', { name: getRoomTitle(room, userNames) })
              : t('media.preview.send')
          }
          subtitle={
            files.length > 0 ? t('media.preview.itemCount', { count: files.length }) : undefined
          }
          onBack={navigation.goBack}
        />
        <SelectionPreview
          selection={selection}
          emptyAction={{ label: t('media.preview.chooseAgain'), onPress: openSheet }}
          onAdd={remainingCount > 0 ? openSheet : undefined}
        />
        {files.length > 0 && (
          <CaptionBar
            caption={caption}
            onCaptionChange={setCaption}
            submitLabel={t('media.preview.send')}
            submitIcon={SendHorizontal}
            isSubmitting={sendFiles.isPending || sendFiles.isSuccess}
            errorMessage={sendFiles.error ? getErrorMessage(sendFiles.error, t) : undefined}
            onSubmit={sendSelection}
          />
        )}
      </KeyboardAvoidingView>
      <AttachSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={pickMedia}
      />
      {permissionDialog}
      <DiscardChangesGuard hasChanges={files.length > 0 && !isExiting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
