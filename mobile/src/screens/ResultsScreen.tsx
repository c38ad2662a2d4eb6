import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { RecordingPlayer } from '../components/playback/RecordingPlayer';
import { DeletedRecordingPage } from '../components/recording/DeletedRecordingPage';
import { AnalysisOutcome } from '../components/results/AnalysisOutcome';
import { LocationOffer } from '../components/results/LocationOffer';
import { ModelCredit } from '../components/results/ModelCredit';
import { Column, Panes } from '../components/Stack';
import { useIsWide } from '../hooks/useLayout';
import { useRecordAgain } from '../hooks/useRecordAgain';
import { useRecording } from '../hooks/useRecording';
import { resultsText } from '../i18n/resultsText';
import type { ScreenProps } from '../navigation/routes';
import { hasConfidentMatch } from '../recordings/recordingSummary';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const { recordingId } = route.params;
  const recording = useRecording(recordingId);
  const isWide = useIsWide();
  const recordAgain = useRecordAgain();

  if (!recording) {
    return <DeletedRecordingPage />;
  }
  const isIdentified = hasConfidentMatch(recording);
  const player = <RecordingPlayer recording={recording} />;
  return (
    <Page
      testID="results.screen"
      footer={
        isIdentified && (
          <Button
            testID="results.recordAgain"
            icon="microphone"
            label={resultsText.recordAgain}
            onPress={recordAgain}
          />
        )
      }
    >
      <Panes>
        <Column gap="md">
          {!isWide && player}
          <AnalysisOutcome recording={recording} />
        </Column>
        <Column gap="md">
          {isWide && player}
          {isIdentified && <LocationOffer recording={recording} />}
          <Button
            testID="results.detail"
            variant="outline"
            label={resultsText.openDetail}
            onPress={() => navigation.navigate('RecordingDetail', { recordingId })}
          />
          <ModelCredit recording={recording} />
        </Column>
      </Panes>
    </Page>
  );
}
