import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Text } from '../components/Text';
import { translateErrorCode } from '../i18n/errors';
import type { QueuedTick } from '../outbox/entries';
import { useOutbox } from '../outbox/useOutbox';
import { createThemedStyles, radii, spacing } from '../theme';

export function RefusedTickNotice({ tick: { id, title, errorCode } }: { tick: QueuedTick }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { retryEntry, discardEntry } = useOutbox();
  const isObsolete =
    errorCode === 'checklist_run_ended' || errorCode === 'checklist_item_not_found';
  return (
    <View style={styles.notice}>
      <Text weight="semiBold">{t('checklist.refusedTick.title', { text: title })}</Text>
      <FieldError message={errorCode && translateErrorCode(errorCode, t)} />
      <View style={styles.actions}>
        {!isObsolete && (
          <Button variant="text" label={t('common.retry')} onPress={() => retryEntry(id)} />
        )}
        <Button
          variant="text"
          label={t('checklist.refusedTick.dismiss')}
          onPress={() => discardEntry(id)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.dangerSoft,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -spacing.lg },
}));
