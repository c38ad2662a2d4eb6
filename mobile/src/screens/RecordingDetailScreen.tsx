import { useState, type ReactNode } from 'react';

import { AutosavedField } from '../components/AutosavedField';
import { Button } from '../components/Button';
import { ContributeControl } from '../components/contributions/ContributeControl';
import { Page } from '../components/Page';
import { RecordingPlayer } from '../components/playback/RecordingPlayer';
import { ConfirmedSpecies } from '../components/recording/ConfirmedSpecies';
import { DeletedRecordingPage } from '../components/recording/DeletedRecordingPage';
import { DeleteSheet } from '../components/recording/DeleteSheet';
import { RecordingMetadata } from '../components/recording/RecordingMetadata';
import { AnalysisOutcome } from '../components/results/AnalysisOutcome';
import { ModelCredit } from '../components/results/ModelCredit';
import { Section } from '../components/Section';
import { Column, Panes } from '../components/Stack';
import { MAX_NOTE_LENGTH } from '../constants/limits';
import { useRuntime } from '../context/RuntimeContext';
import { useOpenTab } from '../hooks/useOpenTab';
import { useRecording } from '../hooks/useRecording';
import { useRunAction } from '../hooks/useRunAction';
import { recordingText } from '../i18n/recordingText';
import { resultsText } from '../i18n/resultsText';
import type { ScreenProps } from '../navigation/routes';
import { shareRecording } from '../sharing/shareRecording';

export function RecordingDetailScreen({
  navigation,
  route,
}: ScreenProps<'RecordingDetail'>): ReactNode {
  const { recordingId } = route.params;
  const runtime = useRuntime();
  const { recordingAnalyser, recordingRepository } = runtime;
  const recording = useRecording(recordingId);
  const openTab = useOpenTab();
  const runAction = useRunAction();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function closeScreen(): void {
    // Results would have nothing left to show.
    if (navigation.getState().routes.at(-2)?.name === 'Results') {
      openTab('Library');
    } else {
      navigation.goBack();
    }
  }

  if (!recording) {
    return <DeletedRecordingPage />;
  }
  const { confirmedSpeciesId, status } = recording;
  return (
    <Page testID="recordingDetail.screen">
      <Panes>
        <Column gap="md">
          <RecordingMetadata recording={recording} />
          <RecordingPlayer recording={recording} />
          {confirmedSpeciesId !== undefined && (
            <ConfirmedSpecies recordingId={recordingId} speciesId={confirmedSpeciesId} />
          )}
          <Section title={resultsText.matches}>
            <AnalysisOutcome recording={recording} />
          </Section>
          {confirmedSpeciesId === undefined && (
            <Button
              testID="recordingDetail.chooseSpecies"
              variant="tonal"
              icon="magnify"
              label={recordingText.chooseSpecies}
              onPress={() => navigation.navigate('SpeciesPicker', { recordingId })}
            />
          )}
        </Column>
        <Column gap="md">
          <AutosavedField
            key={recordingId}
            testID="recordingDetail.note"
            multiline
            label={recordingText.note}
            placeholder={recordingText.notePlaceholder}
            initialText={recording.note}
            maxLength={MAX_NOTE_LENGTH}
            saveText={(note) => recordingRepository.updateRecording(recordingId, { note })}
          />
          <Button
            testID="recordingDetail.share"
            icon="share-variant"
            label={recordingText.share}
            onPress={() =>
              runAction(() => shareRecording(runtime, recording), recordingText.shareFailed)
            }
          />
          <ContributeControl recording={recording} />
          {status === 'analysed' && (
            <Button
              testID="recordingDetail.reanalyse"
              variant="outline"
              icon="refresh"
              label={resultsText.reanalyse}
              onPress={() => void recordingAnalyser.analyseRecording(recordingId)}
            />
          )}
          <Button
            testID="recordingDetail.delete"
            variant="destructive"
            icon="trash-can-outline"
            label={recordingText.delete}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
          <ModelCredit recording={recording} />
        </Column>
      </Panes>
      {isDeleteSheetOpen && (
        <DeleteSheet
          recordingId={recordingId}
          onClose={() => setIsDeleteSheetOpen(false)}
          onDeleted={closeScreen}
        />
      )}
    </Page>
  );
}
