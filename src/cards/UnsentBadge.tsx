import { useTranslation } from 'react-i18next';

import { Badge } from '../components/Badge';

/** Replaces the state of a card that the server does not have. */
export function UnsentBadge({ isRefused }: { isRefused: boolean }) {
  const { t } = useTranslation();
  return isRefused ? (
    <Badge tone="danger" value={t('cards.notSent')} />
  ) : (
    <Badge tone="neutral" value={t('cards.queued')} />
  );
}
