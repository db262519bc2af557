import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Link } from '../api/types';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { LinkNotice } from '../links/LinkNotice';
import { LinkText } from '../links/LinkText';
import { selectNoticeLinks } from '../links/linkWarnings';
import { useLinkOpening } from '../links/useLinkOpening';
import { splitText, type TextSegment } from '../messages/textSegments';

const COLLAPSED_MAX_LENGTH = 160;
const COLLAPSED_MAX_LINES = 4;

interface CardTextProps {
  text: string;
  /** The ranges of `text` that the server screened. */
  links?: Link[];
  onLongPress?: () => void;
}

/** The details or the description of a card. A long text starts collapsed. */
export function CardText({ text, links = [], onLongPress }: CardTextProps) {
  const { t } = useTranslation();
  const { openLink, linkDialog } = useLinkOpening();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;

  function renderSegment({ start, text: segmentText, link }: TextSegment) {
    if (!link) return segmentText;
    return (
      <LinkText
        key={start}
        link={link}
        text={segmentText}
        variant="secondary"
        onOpen={() => void openLink(link)}
        onLongPress={onLongPress}
      />
    );
  }

  const isLong =
    text.length > COLLAPSED_MAX_LENGTH || text.split('\n').length > COLLAPSED_MAX_LINES;
  return (
    <View>
      <Text
        variant="secondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_MAX_LINES : undefined}
      >
        {splitText({ text, links }).map(renderSegment)}
      </Text>
      {selectNoticeLinks(links).map(link => (
        <LinkNotice key={link.start} link={link} />
      ))}
      {isLong && (
        <Button
          variant="link"
          label={t(isExpanded ? 'cards.showLess' : 'cards.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {linkDialog}
    </View>
  );
}
