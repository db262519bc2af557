import { StyleSheet } from 'react-native';

import type { Link } from '../api/types';
import { Text } from '../components/Text';
import { useMessageHandlers } from '../messages/MessageHandlers';

interface LinkTextProps {
  link: Link;
  text: string;
  onLongPress?: () => void;
}

/** A link inside a `Text`. */
export function LinkText({ link, text, onLongPress }: LinkTextProps) {
  const handlers = useMessageHandlers();
  return (
    <Text
      role="link"
      color={link.verdict === 'suspicious' ? 'danger' : 'accent'}
      onPress={() => handlers?.openLink(link)}
      onLongPress={onLongPress}
      style={styles.link}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
