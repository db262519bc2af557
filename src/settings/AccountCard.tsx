import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';

const ROWS = [
  { route: 'EditName', icon: Pencil, titleKey: 'settings.editName' },
  { route: 'ChangePassword', icon: KeyRound, titleKey: 'settings.password.title' },
  { route: 'ChangePhone', icon: Phone, titleKey: 'settings.phone.title' },
] as const;

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card divided>
      {ROWS.map(({ route, icon, titleKey }) => (
        <ListRow
          key={route}
          chevron
          icon={icon}
          title={t(titleKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
}
