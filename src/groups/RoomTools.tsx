import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, spacing } from '../theme';

const TOOLS = [
  { route: 'Checklist', icon: ListChecks, titleKey: 'checklist.title' },
  { route: 'NotesAndAlbums', icon: NotebookText, titleKey: 'notes.library.title' },
  { route: 'Records', icon: ClipboardList, titleKey: 'records.title' },
  { route: 'Summary', icon: Sparkles, titleKey: 'summary.title' },
] as const;

/** Room Info's entries to the room's shared work. */
export function RoomTools({ roomId }: { roomId: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ route, icon, titleKey }) => (
        <Pressable
          key={route}
          role="button"
          aria-label={t(titleKey)}
          onPress={() => navigation.navigate(route, { roomId })}
          style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
        >
          <Icon icon={icon} color="accent" />
          <Text weight="medium">{t(titleKey)}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
  },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: opacities.pressed },
}));
