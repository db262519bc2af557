import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, radii, spacing } from '../theme';

const highlights = [
  { key: 'important', icon: Siren, color: 'warning' },
  { key: 'records', icon: ClipboardCheck, color: 'accent' },
  { key: 'offline', icon: WifiOff, color: 'success' },
] as const;

export function WelcomeHighlights() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {highlights.map(({ key, icon, color }) => (
        <View key={key} style={styles.row}>
          <View style={styles.tile}>
            <Icon icon={icon} color={color} />
          </View>
          <View style={styles.text}>
            <Text weight="semiBold">{t(`auth.welcome.${key}Title`)}</Text>
            <Text variant="secondary" color="textMuted">
              {t(`auth.welcome.${key}Detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surface },
  text: { flex: 1 },
}));
