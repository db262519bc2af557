import { StyleSheet } from 'react-native';

import type { Link } from '../api/types';
import { Text } from '../components/Text';
import type { TextVariant } from '../theme';

interface LinkTextProps {
  link: Link;
  text: string;
  /** That of the enclosing `Text`. */
  variant?: TextVariant;
  onOpen?: (link: Link) => void;
  onLongPress?: () => void;
}

/** A link inside a `Text`. */
export function LinkText({ link, text, variant, onOpen, onLongPress }: LinkTextProps) {
  return (
    <Text
      role="link"
      variant={variant}
      color={link.verdict === 'suspicious' ? 'danger' : 'accent'}
      onPress={() => onOpen?.(link)}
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
