import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../i18n/format';
import { resultsText } from '../../i18n/resultsText';
import { speciesText } from '../../i18n/speciesText';
import { hasConfidentMatch } from '../../recordings/recordingSummary';
import { findSpecies } from '../../species/catalog';
import { spacing } from '../../theme';
import type { Match, Recording } from '../../types/recording';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { SpeciesCard } from '../species/SpeciesCard';
import { Column, Row } from '../Stack';
import { getMatchBadge } from './matchBadge';

function describeMatch({ rank, bestStartSec, rivalOfSpeciesId }: Match): string {
  const rival = rivalOfSpeciesId === undefined ? undefined : findSpecies(rivalOfSpeciesId);
  if (rival) {
    return resultsText.formatRival(rival.commonName);
  }
  const time = formatDuration(bestStartSec);
  return rank === 1 ? resultsText.formatFirstBird(time) : resultsText.formatOtherBird(time);
}

type MatchCardProps = { recording: Recording; match: Match };

export function MatchCard({ recording, match }: MatchCardProps): ReactNode {
  const navigation = useNavigation();
  const { speciesId } = match;
  const species = findSpecies(speciesId);
  if (!species) {
    return null;
  }
  return (
    <SpeciesCard
      testID={`match.${speciesId}`}
      speciesId={speciesId}
      title={species.commonName}
      badge={getMatchBadge(recording, match)}
      isEmphasised={match.rank === 1 && hasConfidentMatch(recording)}
      onPress={() => navigation.navigate('Compare', { recordingId: recording.id, speciesId })}
      footer={
        <Row style={styles.footer}>
          <AppText variant="secondary">{describeMatch(match)}</AppText>
          <IconButton
            icon="information-outline"
            color="primary"
            label={speciesText.formatAbout(species.commonName)}
            onPress={() => navigation.navigate('SpeciesDetail', { speciesId })}
          />
        </Row>
      }
    >
      <Column>
        <AppText variant="scientific">{species.scientificName}</AppText>
        <ProgressBar fraction={match.score} />
        {match.isUnusual && <Badge tone="warning" label={resultsText.unusual} />}
      </Column>
    </SpeciesCard>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', marginRight: -spacing.sm },
});
