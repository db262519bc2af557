import { Text } from '../components/Text';

export function StatusSeparator() {
  return (
    <Text aria-hidden variant="caption" color="textMuted">
      ·
    </Text>
  );
}
