import { useTranslation } from 'react-i18next';

import type { RecordState } from '../api/types';
import { Badge } from '../components/Badge';
import type { Tone } from '../components/tones';

const STATE_TONES: Record<RecordState, Tone> = {
  open: 'warning',
  accepted: 'accent',
  declined: 'danger',
  done: 'success',
  cancelled: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  unconfirmed: 'warning',
  confirmed: 'success',
  incomplete: 'warning',
  completed: 'success',
};

export function StateBadge({ state }: { state: RecordState }) {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]} value={t(`cards.states.${state}`)} />;
}
