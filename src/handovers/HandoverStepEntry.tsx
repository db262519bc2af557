import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';

import type { HandoverStep } from '../api/types';
import { CardAttachments } from '../cards/CardAttachments';
import { LogEntry } from '../cards/LogEntry';
import { formatTime } from '../i18n/dateFormats';
import { describeTapTime } from '../important/confirmationText';
import type { QueuedHandoverStep } from '../outbox/entries';
import type { ColorName } from '../theme';
import { useUserNames } from '../users/useUserNames';

const APPEARANCES: Record<HandoverStep['type'], { icon: LucideIcon; color: ColorName }> = {
  create: { icon: ArrowLeftRight, color: 'textMuted' },
  accept: { icon: UserRoundCheck, color: 'accent' },
  decline: { icon: CircleX, color: 'danger' },
  complete: { icon: CircleCheck, color: 'success' },
  reassign: { icon: ArrowLeftRight, color: 'accent' },
  cancel: { icon: Ban, color: 'textMuted' },
  leave: { icon: LogOut, color: 'danger' },
};

interface HandoverStepEntryProps {
  step: HandoverStep;
  /** The outbox entry of a step that the server does not have yet. */
  queuedStep?: QueuedHandoverStep;
}

export function HandoverStepEntry({ step, queuedStep }: HandoverStepEntryProps) {
  const { t } = useTranslation();
  const { currentUserId, getName } = useUserNames();
  const { type, userId, assigneeId = userId, at, receivedAt, note, photos } = step;
  const padName = (id: string) => t('chat.system.paddedNames', { names: getName(id) });
  const title = t(`handovers.steps.${type}`, {
    name: userId === currentUserId ? getName(userId) : padName(userId),
    assignee: assigneeId === currentUserId ? t('handovers.you') : padName(assigneeId),
  }).trim();
  const time = describeTapTime(at, receivedAt, t);
  return (
    <LogEntry
      {...(queuedStep ? { icon: Clock, color: 'warning' } : APPEARANCES[type])}
      title={title}
      status={queuedStep ? `${t('cards.queued')} · ${formatTime(new Date(at))}` : time}
      note={note}
    >
      <CardAttachments items={queuedStep?.files ?? photos} source={{ userId }} />
    </LogEntry>
  );
}
