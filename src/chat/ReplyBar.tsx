import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';

import type { MessagePreview } from '../api/types';
import { ComposerBar } from '../messages/ComposerBar';
import { useUserNames } from '../users/useUserNames';
import { MessageExcerpt } from './MessageExcerpt';

interface ReplyBarProps {
  preview: MessagePreview;
  onCancel: () => void;
}

export function ReplyBar({ preview, onCancel }: ReplyBarProps) {
  const { t } = useTranslation();
  const { currentUserId, getName } = useUserNames();
  const title =
    preview.senderId === currentUserId
      ? t('chat.reply.ownTitle')
      : t('chat.reply.title', { name: getName(preview.senderId) });
  return (
    <ComposerBar
      icon={Reply}
      tone="accent"
      cancelLabel={t('chat.reply.cancel')}
      onCancel={onCancel}
    >
      <MessageExcerpt preview={preview} title={title} />
    </ComposerBar>
  );
}
