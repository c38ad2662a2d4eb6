import { memo, type ReactNode } from 'react';

import { formatDate } from '../../i18n/format';
import { guideText } from '../../i18n/guideText';
import type { Species } from '../../types/species';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { CONFIRMED_BADGE } from '../results/matchBadge';
import { SpeciesCard } from '../species/SpeciesCard';

type GuideCardProps = {
  species: Species;
  /** Undefined when the species is not on the life list. */
  firstRecordedAt: string | undefined;
  onSelect: (species: Species) => void;
};

export const GuideCard = memo(function GuideCard({
  species,
  firstRecordedAt,
  onSelect,
}: GuideCardProps): ReactNode {
  return (
    <SpeciesCard
      testID={`guide.species.${species.id}`}
      speciesId={species.id}
      title={species.commonName}
      onPress={() => onSelect(species)}
    >
      <AppText variant="scientific">{species.scientificName}</AppText>
      {firstRecordedAt !== undefined && (
        <Badge
          {...CONFIRMED_BADGE}
          label={guideText.formatFirstHeard(formatDate(firstRecordedAt))}
        />
      )}
    </SpeciesCard>
  );
});
