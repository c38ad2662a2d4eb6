import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { PlaybackNotices } from '../components/playback/PlaybackNotices';
import { ScreenHeader } from '../components/ScreenHeader';
import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../hooks/useTheme';
import { creditsArticle, testingHelpArticle } from '../i18n/articleText';
import { commonText } from '../i18n/commonText';
import { contributionText } from '../i18n/contributionText';
import { importText } from '../i18n/importText';
import { liveText } from '../i18n/liveText';
import { recordingText } from '../i18n/recordingText';
import { resultsText } from '../i18n/resultsText';
import { speciesText } from '../i18n/speciesText';
import { CompareScreen } from '../screens/CompareScreen';
import { ContributionsScreen } from '../screens/ContributionsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LiveScreen } from '../screens/LiveScreen';
import { RecordingDetailScreen } from '../screens/RecordingDetailScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { SpeciesDetailScreen } from '../screens/SpeciesDetailScreen';
import { SpeciesPickerScreen } from '../screens/SpeciesPickerScreen';
import { TestingHelpScreen } from '../screens/TestingHelpScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const SCREEN_TITLES: Record<keyof StackParamList, string> = {
  Tabs: commonText.appName,
  Live: liveText.title,
  Import: importText.title,
  Results: resultsText.title,
  Compare: speciesText.compareTitle,
  RecordingDetail: recordingText.title,
  SpeciesDetail: speciesText.title,
  SpeciesPicker: speciesText.pickerTitle,
  Contributions: contributionText.title,
  TestingHelp: testingHelpArticle.title,
  Credits: creditsArticle.title,
};

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const { playbackController } = useRuntime();
  const { colors, isDark } = useTheme();
  const navigationTheme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.heading,
      border: colors.cardBorder,
      notification: colors.error,
    },
  };
  return (
    // A sound stops when its play control leaves the screen.
    <NavigationContainer theme={navigationTheme} onStateChange={playbackController.stopPlayback}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          title: SCREEN_TITLES[route.name],
          header: ({ navigation, options }) => (
            <ScreenHeader title={options.title} onBack={() => navigation.goBack()} />
          ),
        })}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="Live" component={LiveScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="RecordingDetail" component={RecordingDetailScreen} />
        <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
        <Stack.Screen name="SpeciesPicker" component={SpeciesPickerScreen} />
        <Stack.Screen name="Contributions" component={ContributionsScreen} />
        <Stack.Screen name="TestingHelp" component={TestingHelpScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
      <PlaybackNotices />
    </NavigationContainer>
  );
}
