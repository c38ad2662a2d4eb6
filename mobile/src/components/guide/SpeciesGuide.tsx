import { useDeferredValue, type ReactNode } from 'react';

import { DEFAULT_CRITERIA, useSpeciesGuide } from '../../hooks/useSpeciesGuide';
import { guideText } from '../../i18n/guideText';
import type { Species } from '../../types/species';
import { CardList } from '../CardList';
import { IllustratedState } from '../IllustratedState';
import { Column } from '../Stack';
import { GuideCard } from './GuideCard';
import { GuideControls } from './GuideControls';

type SpeciesGuideProps = { header?: ReactNode; onSelect: (species: Species) => void };

/** The searchable catalog, shared by the Library's Birds segment and the correction picker. */
export function SpeciesGuide({ header, onSelect }: SpeciesGuideProps): ReactNode {
  const guide = useSpeciesGuide();
  const { criteria, lifeList, speciesByFilter, updateCriteria } = guide;
  const isLifeListEmpty = criteria.filter === 'lifeList' && lifeList.size === 0;
  // New cards mount in an interruptible render, so that they do not delay the next keystroke.
  const listedSpecies = useDeferredValue(speciesByFilter[criteria.filter]);

  return (
    <CardList
      testID="guide.list"
      items={listedSpecies}
      renderCard={(species) => (
        <GuideCard
          species={species}
          firstRecordedAt={lifeList.get(species.id)}
          onSelect={onSelect}
        />
      )}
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
