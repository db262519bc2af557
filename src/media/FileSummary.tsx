import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { spacing, type ColorName } from '../theme';
import type { MediaItem } from '../transfers/mediaItem';
import { FileIcon } from './FileIcon';
import { formatFileDetails } from './formats';

interface FileSummaryProps {
  item: MediaItem;
  /** Replaces the type and size. */
  status?: { text: string; color: ColorName };
  trailing?: ReactNode;
  /** Placed below the text. */
  children?: ReactNode;
}

/** A file's icon, name, type and size. */
export function FileSummary({ item, status, trailing, children }: FileSummaryProps) {
  return (
    <View style={styles.summary}>
      <FileIcon fileName={item.name} />
      <View style={styles.text}>
        <Text variant="secondary" weight="semiBold" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" color={status?.color ?? 'textMuted'}>
          {status?.text ?? formatFileDetails(item.name, item.bytes)}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  text: { flex: 1 },
});
