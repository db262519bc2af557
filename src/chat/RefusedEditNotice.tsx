import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ApiErrorCode } from '../api/errors';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Text } from '../components/Text';
import { translateErrorCode } from '../i18n/errors';
import { useOutbox } from '../outbox/useOutbox';
import { spacing } from '../theme';
import { RefusalActions } from './RefusalActions';
import { RefusalFrame } from './RefusalFrame';

interface RefusedEditNoticeProps {
  entryId: string;
  errorCode: ApiErrorCode;
  text: string;
}

/** Keeps the text of an edit that the server refused, with the cause, until the user decides. */
export function RefusedEditNotice({ entryId, errorCode, text }: RefusedEditNoticeProps) {
  const { t } = useTranslation();
  const { discardEntry } = useOutbox();
  return (
    <RefusalFrame>
      <FieldError message={t('editing.refused', { reason: translateErrorCode(errorCode, t) })} />
      <Text selectable style={styles.text}>
        {text}
      </Text>
      <RefusalActions entryId={entryId}>
        <Button variant="text" label={t('editing.discard')} onPress={() => discardEntry(entryId)} />
      </RefusalActions>
    </RefusalFrame>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.sm },
});
