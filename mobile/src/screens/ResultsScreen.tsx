import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { RecordingPlayer } from '../components/playback/RecordingPlayer';
import { DeletedRecordingPage } from '../components/recording/DeletedRecordingPage';
import { AnalysisOutcome } from '../components/results/AnalysisOutcome';
import { LocationOffer } from '../components/results/LocationOffer';
import { ModelCredit } from '../components/results/ModelCredit';
import { Column, Panes } from '../components/Stack';
import { useOpenTab } from '../hooks/useOpenTab';
import { useRecording } from '../hooks/useRecording';
import { resultsText } from '../i18n/resultsText';
import type { ScreenProps } from '../navigation/routes';
import { hasConfidentMatch } from '../recordings/recordingSummary';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const { recordingId } = route.params;
  const recording = useRecording(recordingId);
  const openTab = useOpenTab();

  if (!recording) {
    return <DeletedRecordingPage />;
  }
  return (
    <Page testID="results.screen">
      <Panes>
        <AnalysisOutcome recording={recording} />
        <Column gap="md">
          <RecordingPlayer recording={recording} />
          {hasConfidentMatch(recording) && (
            <>
              <LocationOffer recording={recording} />
              <Button
                testID="results.recordAgain"
                icon="microphone"
                label={resultsText.recordAgain}
                onPress={() => openTab('Record')}
              />
            </>
          )}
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
