import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiErrorCode } from '../api/errors';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { translateErrorCode } from '../i18n/errors';
import { useOutbox } from '../outbox/useOutbox';
import { createThemedStyles, radii, spacing } from '../theme';

interface RefusedEditNoticeProps {
  entryId: string;
  errorCode: ApiErrorCode;
  text: string;
}

/** Keeps the text of an edit that the server refused, with the cause, until the user decides. */
export function RefusedEditNotice({ entryId, errorCode, text }: RefusedEditNoticeProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { retryEntry, discardEntry } = useOutbox();
  return (
    <View style={styles.notice}>
      <Text role="alert" variant="secondary" color="danger">
        {t('editing.refused', { reason: translateErrorCode(errorCode, t) })}
      </Text>
      <Text selectable>{text}</Text>
      <View style={styles.actions}>
        <Button variant="text" label={t('editing.discard')} onPress={() => discardEntry(entryId)} />
        <Button
          variant="text"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => retryEntry(entryId)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    maxWidth: '100%',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -spacing.md,
  },
}));
