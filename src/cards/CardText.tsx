import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { Text } from '../components/Text';

const COLLAPSED_MAX_LENGTH = 160;
const COLLAPSED_MAX_LINES = 4;

/** The details or the description of a card. A long text starts collapsed. */
export function CardText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  const isLong =
    text.length > COLLAPSED_MAX_LENGTH || text.split('\n').length > COLLAPSED_MAX_LINES;
  return (
    <View>
      <Text
        variant="secondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_MAX_LINES : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Button
          variant="link"
          label={t(isExpanded ? 'cards.showLess' : 'cards.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
