import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { useScanAction } from '../scanner/useScanAction';

/** The ways to add a contact that need no phone number. */
export function QrCodeOptions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanAction = useScanAction();
  return (
    <Section title={t('contacts.lookUp.otherWays')}>
      <Card divided>
        {scanAction && (
          <ListRow
            chevron
            icon={scanAction.icon}
            title={scanAction.label}
            onPress={scanAction.onPress}
          />
        )}
        <ListRow
          chevron
          icon={QrCode}
          title={t('invites.personal.title')}
          onPress={() => navigation.navigate('PersonalCode')}
        />
      </Card>
    </Section>
  );
}
