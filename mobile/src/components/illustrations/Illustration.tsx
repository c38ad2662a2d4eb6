import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import {
  AnalysingScene,
  HeadphonesScene,
  MicrophoneDeniedScene,
  NoMatchScene,
  SingingScene,
} from './soundScenes';
import {
  CelebrationScene,
  ContributionScene,
  EmptyLibraryScene,
  ErrorScene,
  SearchScene,
} from './statusScenes';

export type IllustrationName =
  | 'singing'
  | 'analysing'
  | 'noMatch'
  | 'emptyLibrary'
  | 'microphoneDenied'
  | 'error'
  | 'headphones'
  | 'contribution'
  | 'celebration'
  | 'search';

const SCENE_WIDTH = 320;
const SCENE_HEIGHT = 240;

const SCENES: Record<IllustrationName, () => ReactElement> = {
  singing: SingingScene,
  analysing: AnalysingScene,
  noMatch: NoMatchScene,
  emptyLibrary: EmptyLibraryScene,
  microphoneDenied: MicrophoneDeniedScene,
  error: ErrorScene,
  headphones: HeadphonesScene,
  contribution: ContributionScene,
  celebration: CelebrationScene,
  search: SearchScene,
};

type IllustrationProps = { name: IllustrationName; width: number };

/** A decorative 4:3 scene, hidden from screen readers. */
export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const Scene = SCENES[name];
  return (
    <View aria-hidden testID={`illustration.${name}`}>
      <Svg
        width={width}
        height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Scene />
      </Svg>
    </View>
  );
}
