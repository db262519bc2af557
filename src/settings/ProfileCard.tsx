import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfilePhotoButton } from '../auth/ProfilePhotoButton';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { formatPhoneNumber } from '../components/phoneNumber';
import { Text } from '../components/Text';
import { useCurrentUser } from '../state/useSession';
import { StatusPicker } from '../status/StatusPicker';
import { spacing } from '../theme';

interface ProfileCardProps {
  onShowCode: () => void;
}

export function ProfileCard({ onShowCode }: ProfileCardProps) {
  const { t } = useTranslation();
  const { displayName, phone, email } = useCurrentUser();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <ProfilePhotoButton size={56} />
        <View style={styles.details}>
          <Text variant="lead" weight="semiBold" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="secondary" color="textMuted">
            {phone && formatPhoneNumber(phone)}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {email}
          </Text>
        </View>
        <IconButton
          icon={QrCode}
          variant="soft"
          label={t('invites.personal.title')}
          onPress={onShowCode}
        />
      </View>
      <StatusPicker />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
});
