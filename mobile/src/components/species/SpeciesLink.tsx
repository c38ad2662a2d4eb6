import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { speciesText } from '../../i18n/speciesText';
import type { Species } from '../../types/species';
import { AppText } from '../AppText';
import type { BadgeProps } from '../Badge';
import { SpeciesCard } from './SpeciesCard';

type SpeciesLinkProps = {
  testID: string;
  species: Species;
  badge?: BadgeProps;
  isEmphasised?: boolean;
};

/** A card that opens Species Detail. */
export function SpeciesLink({ species, ...cardProps }: SpeciesLinkProps): ReactNode {
  const navigation = useNavigation();
  return (
    <SpeciesCard
      {...cardProps}
      speciesId={species.id}
      title={species.commonName}
      accessibilityHint={speciesText.formatAbout(species.commonName)}
      onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
    >
      <AppText variant="scientific">{species.scientificName}</AppText>
    </SpeciesCard>
  );
}
