import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { spacing } from '../theme';

export const SUMMARY_AVATAR_SIZE = 80;

interface IdentitySummaryProps {
  avatar: ReactNode;
  name: string;
  status?: string;
  caption?: string;
}

/** The centred avatar and full name of a person or a room. */
export function IdentitySummary({ avatar, name, status, caption }: IdentitySummaryProps) {
  return (
    <View style={styles.summary}>
      {avatar}
      <Text role="heading" variant="heading" align="center" style={styles.name}>
        {name}
      </Text>
      {status ? (
        <Text weight="medium" align="center">
          {status}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="secondary" color="textMuted" align="center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', padding: spacing.lg },
  name: { maxWidth: '100%', marginTop: spacing.md },
});
