import { StyleSheet } from 'react-native';

import { Text } from '../components/Text';
import { LinkText } from '../links/LinkText';
import { MentionText } from '../mentions/MentionText';
import { useMessageHandlers } from '../messages/MessageHandlers';
import { splitText, type RangedText, type TextSegment } from '../messages/textSegments';

interface MessageTextProps {
  content: RangedText;
  onLongPress?: () => void;
}

export function MessageText({ content, onLongPress }: MessageTextProps) {
  const handlers = useMessageHandlers();

  function renderSegment({ start, text, mention, link }: TextSegment) {
    if (link) {
      return (
        <LinkText
          key={start}
          link={link}
          text={text}
          onOpen={handlers?.openLink}
          onLongPress={onLongPress}
        />
      );
    }
    if (!mention) return text;
    return (
      <MentionText key={start} userId={mention.userId} typedText={text} onLongPress={onLongPress} />
    );
  }
  return <Text style={styles.text}>{splitText(content).map(renderSegment)}</Text>;
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
