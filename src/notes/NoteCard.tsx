import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { NoteSummary } from '../api/types';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { useToday } from '../components/useToday';
import { formatListTime } from '../i18n/dateFormats';
import { opacities, spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';

interface NoteCardProps {
  note: NoteSummary;
  onPress: () => void;
}

export function NoteCard({
  note: { title, excerpt, authorId, updatedAt },
  onPress,
}: NoteCardProps) {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const today = useToday();
  const origin = `${getName(authorId)} · ${formatListTime(new Date(updatedAt), today, t)}`;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${origin}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Card style={styles.card}>
        <Text weight="semiBold" numberOfLines={2}>
          {title}
        </Text>
        {excerpt ? (
          <Text variant="secondary" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {origin}
        </Text>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: spacing.sm },
  pressed: { opacity: opacities.pressed },
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});
