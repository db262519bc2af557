import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { RecordType } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { opacities, spacing } from '../theme';
import { CardHeader } from './CardHeader';

interface CardSummaryProps {
  type: RecordType;
  badge: ReactNode;
  title: string;
  subtitle: string;
  /** Given when a press shows the rest of the card in place. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** The pressable top of a card in Tasks or Records. */
export function CardSummary({
  type,
  badge,
  title,
  subtitle,
  isExpanded,
  onPress,
}: CardSummaryProps) {
  const chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
    >
      <CardHeader type={type}>{badge}</CardHeader>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="lead" weight="semiBold" numberOfLines={isExpanded ? undefined : 4}>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Icon
          icon={isExpanded === undefined ? ChevronRight : chevron}
          color="textMuted"
          size={20}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  pressed: { opacity: opacities.pressed },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
