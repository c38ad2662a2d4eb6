import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Record: undefined;
  Library: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Live: undefined;
  Import: undefined;
  Results: { recordingId: string };
  Compare: { recordingId: string; speciesId: string };
  RecordingDetail: { recordingId: string };
  SpeciesDetail: { speciesId: string };
  SpeciesPicker: { recordingId: string };
  Contributions: undefined;
  TestingHelp: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

// React Navigation types useNavigation() through this declaration.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type, @typescript-eslint/consistent-type-definitions */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
