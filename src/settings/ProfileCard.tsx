import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../components/Avatar';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { formatPhoneNumber } from '../components/phoneNumber';
import { Text } from '../components/Text';
import { useCurrentUser } from '../session/useSession';
import { spacing } from '../theme';

interface ProfileCardProps {
  onEditName: () => void;
}

export function ProfileCard({ onEditName }: ProfileCardProps) {
  const { t } = useTranslation();
  const { id, displayName, phone, email } = useCurrentUser();
  return (
    <Card style={styles.card}>
      <Avatar id={id} name={displayName} size={56} />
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
        icon={Pencil}
        variant="soft"
        label={t('settings.editName')}
        onPress={onEditName}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
});
