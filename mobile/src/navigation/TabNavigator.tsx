import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { ImportButton } from '../components/importing/ImportButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { useRuntime } from '../context/RuntimeContext';
import { useStore, useStoreSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { commonText } from '../i18n/commonText';
import { libraryText } from '../i18n/libraryText';
import { recordText } from '../i18n/recordText';
import { settingsText } from '../i18n/settingsText';
import { LibraryScreen } from '../screens/LibraryScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { spacing, typography } from '../theme';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; idle: IconName }> = {
  Record: { focused: 'microphone', idle: 'microphone-outline' },
  Library: { focused: 'book-music', idle: 'book-music-outline' },
  Settings: { focused: 'cog', idle: 'cog-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { captureController, recordingRepository } = useRuntime();
  const isRecording = useStore(captureController.phase) === 'recording';
  const pendingCount = useStoreSelector(
    recordingRepository,
    ({ recordings }) => recordings.filter(({ status }) => status === 'pending').length,
  );
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        header: ({ options }) => (
          <ScreenHeader
            title={options.title}
            action={options.headerRight?.({ canGoBack: false })}
          />
        ),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'idle']}
            size={24}
            color={focused ? 'heading' : 'secondary'}
          />
        ),
        tabBarButtonTestID: `tab.${route.name.toLowerCase()}`,
        tabBarActiveTintColor: colors.heading,
        tabBarActiveBackgroundColor: colors.tonal,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          end: -spacing.md,
          backgroundColor: colors.primary,
          color: colors.onPrimary,
          fontFamily: typography.badge.fontFamily,
        },
        tabBarHideOnKeyboard: true,
        tabBarLabelStyle: typography.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen
        name="Record"
        component={RecordScreen}
        options={{
          title: commonText.appName,
          tabBarLabel: recordText.tab,
          tabBarBadge: isRecording ? recordText.activeBadge : undefined,
        }}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{
          title: libraryText.tab,
          tabBarBadge: pendingCount > 0 ? pendingCount : undefined,
          headerRight: () => <ImportButton />,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: settingsText.tab }}
      />
    </Tab.Navigator>
  );
}
