import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatDateTime, formatDuration, joinLabels } from '../../i18n/format';
import { recordingText } from '../../i18n/recordingText';
import { findPrimarySpecies, hasConfidentMatch } from '../../recordings/recordingSummary';
import type { Recording, RecordingSource } from '../../types/recording';
import { AppText } from '../AppText';
import type { BadgeProps } from '../Badge';
import { Icon, type IconName } from '../Icon';
import { CONFIRMED_BADGE, getMatchBadge } from '../results/matchBadge';
import { SpeciesCard } from '../species/SpeciesCard';
import { Row } from '../Stack';
import type { TouchableProps } from '../Touchable';

export const SOURCE_ICONS: Record<RecordingSource, IconName> = {
  phone: 'cellphone',
  watch: 'watch',
  import: 'file-music-outline',
};

function getBadge(recording: Recording): BadgeProps | undefined {
  const { status, confirmedSpeciesId, matches } = recording;
  if (status !== 'analysed') {
    const tone = status === 'failed' ? 'error' : 'warning';
    return { label: recordingText.statusBadges[status], tone };
  }
  if (confirmedSpeciesId !== undefined) {
    return CONFIRMED_BADGE;
  }
  return hasConfidentMatch(recording) ? getMatchBadge(recording, matches[0]) : undefined;
}

type RecordingCardProps = TouchableProps & { recording: Recording };

/** A card that opens Recording Detail. */
export function RecordingCard({ recording, ...touchableProps }: RecordingCardProps): ReactNode {
  const navigation = useNavigation();
  const { id, createdAt, durationSec, source, status } = recording;
  const species = findPrimarySpecies(recording);
  return (
    <SpeciesCard
      testID="recording.card"
      speciesId={species?.id}
      title={species?.commonName ?? recordingText.statusTitles[status]}
      badge={getBadge(recording)}
      status={
        <Row gap="xs">
          <Icon name={SOURCE_ICONS[source]} size={15} color="secondary" />
          <AppText variant="secondary">
            {joinLabels(recordingText.sources[source], formatDuration(durationSec))}
          </AppText>
        </Row>
      }
      onPress={() => navigation.navigate('RecordingDetail', { recordingId: id })}
      {...touchableProps}
    >
      <AppText variant="secondary">{formatDateTime(createdAt)}</AppText>
    </SpeciesCard>
  );
}
