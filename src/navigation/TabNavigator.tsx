import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useCaptureRecovery } from '../media/useCaptureRecovery';
import { useLinkNavigation } from '../scanner/useLinkNavigation';
import { ChatListScreen } from '../screens/ChatListScreen';
import { ContactsScreen } from '../screens/ContactsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { useShareNavigation } from '../sharing/useShareNavigation';
import { createThemedStyles, fontFamilies, radii, typography, useTheme } from '../theme';
import { useRefusedEntries } from '../work/useRefusedEntries';
import { useTaskBadgeCount } from '../work/useTasks';
import type { TabParams } from './routes';
import { useNotificationNavigation } from './useNotificationNavigation';

/** The height of the tab bar without its label and the bottom inset. */
const ICON_AREA_HEIGHT = 48;

const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const taskCount = useTaskBadgeCount() + useRefusedEntries().length;
  const height = ICON_AREA_HEIGHT + typography.caption.lineHeight * fontScale + insets.bottom;

  // The tabs stay mounted below every signed-in screen, so they route what arrives from the system.
  useNotificationNavigation();
  useShareNavigation();
  useLinkNavigation();
  useCaptureRecovery();

  function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused }) => (
        <View style={[styles.pill, focused && styles.activePill]}>
          <Icon icon={icon} color={focused ? 'accent' : 'textMuted'} />
        </View>
      ),
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.icon,
        tabBarStyle: [styles.bar, { height }],
      }}
    >
      <Tabs.Screen
        name="Chats"
        component={ChatListScreen}
        options={createTabOptions(t('common.tabs.chats'), MessageSquare)}
      />
      <Tabs.Screen
        name="Tasks"
        component={TasksScreen}
        options={{
          ...createTabOptions(t('common.tabs.tasks'), ListChecks),
          ...(taskCount > 0 && {
            tabBarBadge: taskCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : taskCount,
            tabBarBadgeStyle: styles.badge,
            tabBarAccessibilityLabel: t('tasks.tabLabel', { taskCount }),
          }),
        }}
      />
      <Tabs.Screen
        name="Contacts"
        component={ContactsScreen}
        options={createTabOptions(t('common.tabs.contacts'), UsersRound)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), Settings)}
      />
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingTop: 3, elevation: 0 },
  icon: { width: 60, height: 32 },
  pill: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    end: 4,
    color: colors.onWarningFill,
    fontSize: typography.caption.fontSize,
    fontFamily: fontFamilies.bold,
    fontWeight: 'normal',
  },
  activePill: { backgroundColor: colors.accentSoft },
  label: { ...typography.caption, fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
}));
