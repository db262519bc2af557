import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { countCodePoints, LIMITS } from '../api/limits';
import type { Message, Room } from '../api/types';
import { createMessagePreview } from '../cache/messagePreview';
import { FieldError } from '../components/FieldError';
import { IconButton } from '../components/IconButton';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useStableCallback } from '../components/useStableCallback';
import { ImportantBar } from '../important/ImportantBar';
import { CameraButton } from '../media/CameraButton';
import { useRoomMediaPicker } from '../media/useRoomMediaPicker';
import { MentionPicker, type MentionCandidate } from '../mentions/MentionPicker';
import { trimMentionedText, type MentionedText } from '../mentions/mentionRanges';
import { useMentionInput } from '../mentions/useMentionInput';
import { useNativeModules } from '../native/NativeModulesContext';
import { useOutbox } from '../outbox/useOutbox';
import { useDraft } from '../rooms/useDraft';
import { useEditActions, useEditDraft } from '../rooms/useEditDraft';
import { useReportTyping } from '../rooms/useTyping';
import { EMPTY_DRAFT } from '../state/draftsSlice';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../theme';
import { VoiceComposer } from '../voice/VoiceComposer';
import { AttachButton } from './AttachButton';
import { EditBar } from './EditBar';
import { ReplyBar } from './ReplyBar';
import { useMessageQueuedEffect } from './useMessageQueuedEffect';

const MAX_VISIBLE_LINE_COUNT = 5;

export interface ComposerHandle {
  startReply(message: Message): void;
  startEdit(message: Message): void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  room: Room;
  onSend: () => void;
}

/** Subscribes to the draft itself, so that typing re-renders nothing else in the room. */
export function Composer({ ref, room, onSend }: ComposerProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const { shortcuts } = useNativeModules();
  const inputRef = useRef<TextInput>(null);
  const [draft, updateDraft] = useDraft(room.id);
  const { replyTo, important } = draft;
  const [edit, updateEdit] = useEditDraft(room.id);
  const editActions = useEditActions(room.id);
  const reportTyping = useReportTyping(room.id);
  const content = edit ?? draft;
  const { inputProps, query, selectCandidate } = useMentionInput(
    content,
    edit ? updateEdit : changeDraftText
  );
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const { sendMessage } = useOutbox();
  const mediaPicker = useRoomMediaPicker(room.id);
  const pickMedia = useStableCallback(mediaPicker.pickMedia);

  const { text, mentions } = trimMentionedText(content);
  const limit = LIMITS.messageTextMaxLength;
  const excess = countCodePoints(text) - limit;
  const canSend = text !== '' && excess <= 0;

  function changeDraftText(value: MentionedText) {
    updateDraft(value);
    if (value.text !== '') reportTyping();
  }

  /** Waits a frame, because a sheet that is closing holds the focus until it unmounts. */
  function focusInput() {
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  /** Asks before running `action` if the edit in progress differs from its original. */
  function replaceEdit(action: () => void) {
    if (!edit || edit.text === edit.original.text) return action();
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('editing.unsaved'),
      confirmLabel: t('editing.discard'),
      destructive: true,
      onConfirm: action,
    });
  }

  useImperativeHandle(ref, () => ({
    startEdit: message =>
      replaceEdit(() => {
        editActions.startEdit(message);
        focusInput();
      }),
    startReply: message =>
      replaceEdit(() => {
        editActions.cancelEdit();
        updateDraft({ replyTo: createMessagePreview(message) });
        focusInput();
      }),
  }));

  useMessageQueuedEffect(room.id, onSend);

  const startImportantMessage = useStableCallback(() => {
    updateDraft({ important: true });
    focusInput();
  });

  function addMention(candidate: MentionCandidate) {
    selectCandidate(candidate);
    inputRef.current?.focus();
  }

  function sendDraft() {
    sendMessage(room.id, text, { mentions, replyTo, important });
    updateDraft(EMPTY_DRAFT);
  }

  const submit = edit ? () => editActions.saveEdit({ text, mentions }) : sendDraft;
  const isWriting = edit !== undefined || draft.text !== '' || important;
  const sendButton = (
    <IconButton
      icon={edit ? Check : SendHorizontal}
      variant="filled"
      label={t(edit ? 'editing.save' : 'chat.composer.send')}
      disabled={!canSend}
      onPress={submit}
    />
  );
  return (
    <>
      {query && room.type === 'group' && (
        <MentionPicker room={room} query={query.name} onSelect={addMention} />
      )}
      {edit && <EditBar original={edit.original} onCancel={editActions.cancelEdit} />}
      {!edit && replyTo && (
        <ReplyBar preview={replyTo} onCancel={() => updateDraft({ replyTo: undefined })} />
      )}
      {!edit && important && <ImportantBar onCancel={() => updateDraft({ important: false })} />}
      <View style={styles.composer}>
        {excess > 0 && (
          <View style={styles.error}>
            <FieldError message={t('chat.composer.tooLong', { excess, limit })} />
          </View>
        )}
        <VoiceComposer roomId={room.id} sendButton={isWriting && sendButton}>
          {!edit && (
            <AttachButton roomId={room.id} onPick={pickMedia} onImportant={startImportantMessage} />
          )}
          <View style={[styles.field, edit && styles.editField]}>
            <TextInput
              {...inputProps}
              {...shortcuts.bindEnterKey(() => canSend && submit())}
              ref={inputRef}
              multiline
              aria-label={t('chat.composer.label')}
              placeholder={t('chat.composer.label')}
              placeholderTextColor={colors.textMuted}
              cursorColor={colors.accent}
              keyboardAppearance={scheme}
              style={styles.input}
            />
            {!edit && draft.text === '' && <CameraButton onPick={pickMedia} />}
          </View>
        </VoiceComposer>
      </View>
      {mediaPicker.permissionDialog}
      {confirmationDialog}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  error: { paddingHorizontal: spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceRaised,
  },
  editField: { marginLeft: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINE_COUNT + 2 * spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    // iOS ignores `paddingVertical` at the top of a multiline input.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
  },
}));
