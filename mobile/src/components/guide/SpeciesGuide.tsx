import type { ReactNode } from 'react';

import { DEFAULT_CRITERIA, useSpeciesGuide } from '../../hooks/useSpeciesGuide';
import { formatDate } from '../../i18n/format';
import { guideText } from '../../i18n/guideText';
import type { Species } from '../../types/species';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { CardList } from '../CardList';
import { IllustratedState } from '../IllustratedState';
import { CONFIRMED_BADGE } from '../results/matchBadge';
import { SpeciesCard } from '../species/SpeciesCard';
import { Column } from '../Stack';
import { GuideControls } from './GuideControls';

type SpeciesGuideProps = { header?: ReactNode; onSelect: (species: Species) => void };

/** The searchable catalog, shared by the Library's Birds segment and the correction picker. */
export function SpeciesGuide({ header, onSelect }: SpeciesGuideProps): ReactNode {
  const guide = useSpeciesGuide();
  const { criteria, lifeList, speciesByFilter, updateCriteria } = guide;
  const isLifeListEmpty = criteria.filter === 'lifeList' && lifeList.size === 0;

  function renderCard(species: Species): ReactNode {
    const firstRecordedAt = lifeList.get(species.id);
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
  }

  return (
    <CardList
      testID="guide.list"
      items={speciesByFilter[criteria.filter]}
      renderCard={renderCard}
      header={
        <Column gap="md">
          {header}
          <GuideControls guide={guide} />
        </Column>
      }
      emptyState={
        <IllustratedState
          illustration="search"
          {...(isLifeListEmpty ? guideText.emptyLifeList : guideText.noResults)}
          action={{ label: guideText.showAll, onPress: () => updateCriteria(DEFAULT_CRITERIA) }}
        />
      }
    />
  );
}
