import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { IconCircle } from '../components/IconCircle';
import { Text } from '../components/Text';
import { spacing } from '../theme';

interface EmailCardProps {
  email: string;
}

/** Shows the whole address that a mail went to, so that a typing mistake can be noticed. */
export function EmailCard({ email }: EmailCardProps) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={Mail} size={48} />
      <Text weight="semiBold" style={styles.email}>
        {email}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  email: { flex: 1, minWidth: 0 },
});
