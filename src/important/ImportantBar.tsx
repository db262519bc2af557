import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { Text } from '../components/Text';
import { ComposerBar } from '../messages/ComposerBar';

interface ImportantBarProps {
  onCancel: () => void;
}

export function ImportantBar({ onCancel }: ImportantBarProps) {
  const { t } = useTranslation();
  return (
    <ComposerBar
      icon={Siren}
      tone="warning"
      cancelLabel={t('important.cancel')}
      onCancel={onCancel}
    >
      <Text variant="secondary" weight="semiBold" color="warning">
        {t('important.composerTitle')}
      </Text>
      <Text variant="caption">{t('important.composerHint')}</Text>
    </ComposerBar>
  );
}
