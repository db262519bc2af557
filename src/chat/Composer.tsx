import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { countCodePoints, LIMITS } from '../api/limits';
import { FieldError } from '../components/FieldError';
import { IconButton } from '../components/IconButton';
import { useOutbox } from '../outbox/useOutbox';
import { useDraft } from '../rooms/useDraft';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../theme';

const MAX_VISIBLE_LINE_COUNT = 5;

interface ComposerProps {
  roomId: string;
  onSend: () => void;
}

/** Subscribes to the draft itself, so that typing re-renders nothing else in the room. */
export function Composer({ roomId, onSend }: ComposerProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(roomId);
  const { sendMessage } = useOutbox();

  const text = draft.trim();
  const limit = LIMITS.messageTextMaxLength;
  const excess = countCodePoints(text) - limit;

  function sendDraft() {
    sendMessage(roomId, text);
    setDraft('');
    onSend();
  }

  return (
    <View style={styles.composer}>
      {excess > 0 && <FieldError message={t('chat.composer.tooLong', { excess, limit })} />}
      <View style={styles.controls}>
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          variant="filled"
          label={t('chat.composer.send')}
          disabled={text === '' || excess > 0}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINE_COUNT + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
    // iOS ignores `paddingVertical` at the top of a multiline input.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
  },
}));
