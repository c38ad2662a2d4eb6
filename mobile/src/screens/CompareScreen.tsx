import type { ReactNode } from 'react';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { SoundComparison } from '../components/playback/SoundComparison';
import { DeletedRecordingPage } from '../components/recording/DeletedRecordingPage';
import { getMatchBadge } from '../components/results/matchBadge';
import { SpeciesLink } from '../components/species/SpeciesLink';
import { Column, Panes } from '../components/Stack';
import { useConfirmSpecies } from '../hooks/useConfirmSpecies';
import { useRecording } from '../hooks/useRecording';
import { speciesText } from '../i18n/speciesText';
import type { ScreenProps } from '../navigation/routes';
import { findMatch } from '../recordings/recordingSummary';
import { getSpecies } from '../species/catalog';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { recordingId, speciesId } = route.params;
  const recording = useRecording(recordingId);
  const confirmSpecies = useConfirmSpecies(recordingId);

  if (!recording) {
    return <DeletedRecordingPage />;
  }
  const species = getSpecies(speciesId);
  const match = findMatch(recording, speciesId);
  return (
    <Page
      testID="compare.screen"
      footer={
        <Button
          testID="compare.confirm"
          icon="check-bold"
          label={speciesText.confirm}
          onPress={() => confirmSpecies(species)}
        />
      }
    >
      <Panes>
        <Column>
          <SpeciesLink
            testID="compare.species"
            species={species}
            badge={match && getMatchBadge(recording, match)}
          />
          <Banner icon="ear-hearing" title={speciesText.listenFor} message={species.listenFor} />
        </Column>
        <SoundComparison recording={recording} speciesId={speciesId} />
      </Panes>
    </Page>
  );
}
