import { StyleSheet } from 'react-native';

import { Text } from '../components/Text';
import type { TimelineMessage } from './timelineRows';

interface MessageBodyProps {
  message: TimelineMessage;
}

export function MessageBody({ message }: MessageBodyProps) {
  return <Text style={styles.text}>{message.text}</Text>;
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
