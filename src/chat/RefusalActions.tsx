import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { useOutbox } from '../outbox/useOutbox';
import { spacing } from '../theme';

interface RefusalActionsProps {
  entryId: string;
  /** The buttons before Retry. */
  children: ReactNode;
}

export function RefusalActions({ entryId, children }: RefusalActionsProps) {
  const { t } = useTranslation();
  const { retryEntry } = useOutbox();
  return (
    <View style={styles.actions}>
      {children}
      <Button
        variant="text"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={() => retryEntry(entryId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -spacing.md,
  },
});
