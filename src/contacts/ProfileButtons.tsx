import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { useCloseSheet } from '../components/Sheet';
import { spacing } from '../theme';

interface ProfileButtonsProps {
  onMessage: () => void;
  onCall: () => void;
}

/** The two main actions of a profile sheet. Each runs after the sheet has closed. */
export function ProfileButtons({ onMessage, onCall }: ProfileButtonsProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <View style={styles.row}>
      <Button
        icon={MessageSquare}
        label={t('contacts.profile.message')}
        onPress={() => closeSheet(onMessage)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={Phone}
        label={t('calls.actions.call')}
        onPress={() => closeSheet(onCall)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  button: { flexGrow: 1 },
});
