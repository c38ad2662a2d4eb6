import type { ReactNode } from 'react';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { SoundComparison } from '../components/playback/SoundComparison';
import { DeletedRecordingPage } from '../components/recording/DeletedRecordingPage';
import { getMatchBadge } from '../components/results/matchBadge';
import { SpeciesLink } from '../components/species/SpeciesLink';
import { SpeciesMonths } from '../components/species/SpeciesMonths';
import { Column, Panes } from '../components/Stack';
import { useConfirmSpecies } from '../hooks/useConfirmSpecies';
import { useIsWide } from '../hooks/useLayout';
import { useRecording } from '../hooks/useRecording';
import { speciesText } from '../i18n/speciesText';
import type { ScreenProps } from '../navigation/routes';
import { findMatch } from '../recordings/recordingSummary';
import { getSpecies } from '../species/catalog';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { recordingId, speciesId } = route.params;
  const recording = useRecording(recordingId);
  const confirmSpecies = useConfirmSpecies(recordingId);
  const isWide = useIsWide();

  if (!recording) {
    return <DeletedRecordingPage />;
  }
  const species = getSpecies(speciesId);
  const match = findMatch(recording, speciesId);
  const confirmButton = (
    <Button
      testID="compare.confirm"
      icon="check-bold"
      label={speciesText.confirm}
      onPress={() => confirmSpecies(species)}
    />
  );
  const fieldNotes = (
    <>
      <Banner icon="ear-hearing" title={speciesText.listenFor} message={species.listenFor} />
      <SpeciesMonths species={species} />
    </>
  );
  return (
    <Page testID="compare.screen" footer={!isWide && confirmButton}>
      <Panes>
        <Column gap="lg">
          <SpeciesLink
            testID="compare.species"
            species={species}
            badge={match && getMatchBadge(recording, match)}
            isEmphasised={isWide}
          />
          {isWide && fieldNotes}
        </Column>
        <Column gap="lg">
          <SoundComparison recording={recording} speciesId={speciesId} />
          {isWide ? confirmButton : fieldNotes}
        </Column>
      </Panes>
    </Page>
  );
}
