import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecording } from '../../hooks/useRecording';
import { contributionText } from '../../i18n/contributionText';
import { formatDateTime } from '../../i18n/format';
import { findPrimarySpecies } from '../../recordings/recordingSummary';
import { spacing } from '../../theme';
import type { Contribution } from '../../types/contribution';
import { AppText } from '../AppText';
import { SpeciesCard } from '../species/SpeciesCard';
import { ContributionStatus } from './ContributionStatus';

export function ContributionCard({ contribution }: { contribution: Contribution }): ReactNode {
  const navigation = useNavigation();
  const { recordingId, details } = contribution;
  const recording = useRecording(recordingId);
  const species = findPrimarySpecies({ ...details, matches: details.analysis?.matches ?? [] });
  return (
    <SpeciesCard
      testID="contribution.card"
      speciesId={species?.id}
      title={species?.commonName ?? contributionText.unidentified}
      onPress={recording && (() => navigation.navigate('RecordingDetail', { recordingId }))}
      footer={
        <View style={styles.status}>
          <ContributionStatus contribution={contribution} />
        </View>
      }
    >
      <AppText variant="secondary">{formatDateTime(details.recordedAt)}</AppText>
    </SpeciesCard>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.md },
});
