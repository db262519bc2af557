import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { MessagePreview } from '../api/types';
import { ComposerBar } from '../messages/ComposerBar';
import { MessageExcerpt } from './MessageExcerpt';

interface EditBarProps {
  original: MessagePreview;
  onCancel: () => void;
}

export function EditBar({ original, onCancel }: EditBarProps) {
  const { t } = useTranslation();
  return (
    <ComposerBar icon={Pencil} tone="accent" cancelLabel={t('editing.cancel')} onCancel={onCancel}>
      <MessageExcerpt preview={original} title={t('editing.title')} />
    </ComposerBar>
  );
}
