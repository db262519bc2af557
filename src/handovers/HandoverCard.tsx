import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Handover } from '../api/types';
import { CardHeader } from '../cards/CardHeader';
import type { CardTarget } from '../cards/cardTarget';
import { CardText } from '../cards/CardText';
import { RefusedEntryNotice } from '../cards/RefusedEntryNotice';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useHandover } from '../work/useHandover';
import { HandoverActions } from './HandoverActions';
import { HandoverBadge } from './HandoverBadge';
import { HandoverFacts } from './HandoverFacts';
import { HandoverHistory } from './HandoverHistory';

interface HandoverCardProps {
  target: CardTarget;
  handover: Handover;
  attachments: ReactNode;
  /** Replaces the badge of the handover's state. */
  badge?: ReactNode;
  onLongPress?: () => void;
}

/** A handover in a room. It shows its latest step, and the earlier ones on request. */
export function HandoverCard({
  target,
  handover: serverHandover,
  attachments,
  badge,
  onLongPress,
}: HandoverCardProps) {
  const { t } = useTranslation();
  const { handover, queuedSteps, refusedSteps } = useHandover(target.messageId, serverHandover);
  const [showsHistory, setShowsHistory] = useState(false);
  const { title, details, detailsLinks, steps } = handover;
  return (
    <>
      <CardHeader type="handover">{badge ?? <HandoverBadge handover={handover} />}</CardHeader>
      <Text variant="lead" weight="semiBold">
        {title}
      </Text>
      <CardText text={details} links={detailsLinks} onLongPress={onLongPress} />
      {attachments}
      <HandoverFacts handover={handover} />
      {steps.length > 1 && (
        <View>
          <HandoverHistory
            steps={showsHistory ? steps : steps.slice(-1)}
            queuedSteps={queuedSteps}
          />
          <Button
            variant="link"
            icon={showsHistory ? ChevronUp : ChevronDown}
            label={
              showsHistory
                ? t('handovers.hideHistory')
                : t('handovers.showHistory', { stepCount: steps.length })
            }
            onPress={() => setShowsHistory(!showsHistory)}
          />
        </View>
      )}
      {refusedSteps.map(entry => (
        <RefusedEntryNotice key={entry.id} entry={entry} />
      ))}
      <HandoverActions target={target} handover={handover} />
    </>
  );
}
