import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportButton } from '../components/importing/ImportButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { useTheme } from '../hooks/useTheme';
import { commonText } from '../i18n/commonText';
import { libraryText } from '../i18n/libraryText';
import { recordText } from '../i18n/recordText';
import { settingsText } from '../i18n/settingsText';
import { LibraryScreen } from '../screens/LibraryScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { typography } from '../theme';
import type { TabParamList } from './routes';
import { TabIcon } from './TabIcon';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        header: ({ options }) => (
          <ScreenHeader
            title={options.title}
            action={options.headerRight?.({ canGoBack: false })}
          />
        ),
        tabBarIcon: ({ focused }) => <TabIcon tab={route.name} isFocused={focused} />,
        tabBarButtonTestID: `tab.${route.name.toLowerCase()}`,
        tabBarActiveTintColor: colors.heading,
        tabBarActiveBackgroundColor: colors.tonal,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelStyle: typography.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen
        name="Record"
        component={RecordScreen}
        options={{ title: commonText.appName, tabBarLabel: recordText.tab }}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ title: libraryText.tab, headerRight: () => <ImportButton /> }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: settingsText.tab }}
      />
    </Tab.Navigator>
  );
}
