import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Page } from '../components/Page';
import { TrackPlayer } from '../components/playback/TrackPlayer';
import { RecordingCard } from '../components/recording/RecordingCard';
import { Section } from '../components/Section';
import { SpeciesIcon } from '../components/species/SpeciesIcon';
import { SpeciesMonths } from '../components/species/SpeciesMonths';
import { Column, Panes, Row } from '../components/Stack';
import { useRuntime } from '../context/RuntimeContext';
import { useStore } from '../hooks/useStore';
import { speciesText } from '../i18n/speciesText';
import type { ScreenProps } from '../navigation/routes';
import { createSampleTrack, listSamples } from '../playback/tracks';
import { filterBySpecies } from '../recordings/libraryFilters';
import { getSpecies } from '../species/catalog';

const RECORDINGS_PER_PAGE = 10;

export function SpeciesDetailScreen({ route }: ScreenProps<'SpeciesDetail'>): ReactNode {
  const { recordingRepository, referenceLibrary } = useRuntime();
  const species = getSpecies(route.params.speciesId);
  const samples = listSamples(referenceLibrary, species.id);
  const recordings = filterBySpecies(useStore(recordingRepository).recordings, species.id);
  const [visibleCount, setVisibleCount] = useState(RECORDINGS_PER_PAGE);

  return (
    <Page testID="speciesDetail.screen">
      <Panes>
        <Column gap="lg">
          <Card style={styles.summary}>
            <SpeciesIcon speciesId={species.id} size={140} />
            <AppText variant="pageTitle" role="heading" isCentered>
              {species.commonName}
            </AppText>
            <AppText variant="scientific" isCentered>
              {species.scientificName}
            </AppText>
            {species.formerNames.length > 0 && (
              <AppText variant="credit" isCentered>
                {speciesText.formatFormerNames(species.formerNames)}
              </AppText>
            )}
            <Row>
              <Badge icon="nature" label={speciesText.habitats[species.habitatGroup]} />
            </Row>
          </Card>
          <Banner icon="ear-hearing" title={speciesText.listenFor} message={species.listenFor} />
          <SpeciesMonths species={species} />
        </Column>
        <Column gap="lg">
          <Section title={speciesText.samples}>
            {samples.length === 0 && <Banner icon="music-note-off" {...speciesText.noSample} />}
            {samples.map((sample) => (
              <TrackPlayer
                key={sample.id}
                testID="speciesDetail.sample"
                track={createSampleTrack(referenceLibrary, sample)}
              />
            ))}
          </Section>
          <Section title={speciesText.ownRecordings}>
            {recordings.length === 0 && (
              <AppText color="secondary">{speciesText.noOwnRecordings}</AppText>
            )}
            {recordings.slice(0, visibleCount).map((recording) => (
              <RecordingCard key={recording.id} recording={recording} />
            ))}
            {recordings.length > visibleCount && (
              <Button
                variant="text"
                label={speciesText.showMore}
                onPress={() => setVisibleCount(visibleCount + RECORDINGS_PER_PAGE)}
              />
            )}
          </Section>
        </Column>
      </Panes>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
});
