import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useRunAction } from '../../hooks/useRunAction';
import { recordingText } from '../../i18n/recordingText';
import { findSpecies } from '../../species/catalog';
import { Button } from '../Button';
import { CONFIRMED_BADGE } from '../results/matchBadge';
import { Section } from '../Section';
import { SpeciesLink } from '../species/SpeciesLink';
import { Row } from '../Stack';

type ConfirmedSpeciesProps = { recordingId: string; speciesId: string };

export function ConfirmedSpecies({ recordingId, speciesId }: ConfirmedSpeciesProps): ReactNode {
  const { recordingRepository } = useRuntime();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const species = findSpecies(speciesId);

  function clearSpecies(): Promise<void> {
    return recordingRepository.updateRecording(recordingId, { confirmedSpeciesId: undefined });
  }

  return (
    <Section title={recordingText.confirmedSpecies}>
      {species && (
        <SpeciesLink testID="recordingDetail.species" species={species} badge={CONFIRMED_BADGE} />
      )}
      <Row canWrap>
        <Button
          variant="tonal"
          label={recordingText.changeSpecies}
          onPress={() => navigation.navigate('SpeciesPicker', { recordingId })}
        />
        <Button
          variant="text"
          label={recordingText.clearSpecies}
          onPress={() => runAction(clearSpecies)}
        />
      </Row>
    </Section>
  );
}
