import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { Row } from '../Stack';
import { getMatchBadge } from './matchBadge';

function describeMatch({ rank, confidence, bestStartSec, rivalOfSpeciesId }: Match): string {
  const rival = rivalOfSpeciesId === undefined ? undefined : findSpecies(rivalOfSpeciesId);
  if (rival) {
    return resultsText.formatRival(rival.commonName);
  }
  const time = formatDuration(bestStartSec);
  if (rank === 1) {
    return resultsText.formatFirstBird(time);
  }
  return confidence === 'possible'
    ? resultsText.formatPossibleBird(time)
    : resultsText.formatOtherBird(time);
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
      status={
        <View style={styles.bar}>
          <ProgressBar fraction={match.score} />
        </View>
      }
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
      <AppText variant="scientific">{species.scientificName}</AppText>
      {match.isUnusual && <Badge tone="warning" label={resultsText.unusual} />}
    </SpeciesCard>
  );
}

const styles = StyleSheet.create({
  // Fixed, so that the bars of different cards can be compared.
  bar: { width: 96 },
  footer: { justifyContent: 'space-between', marginRight: -spacing.sm },
});
