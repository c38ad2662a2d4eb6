import type { ReactNode } from 'react';

import { GUIDE_FILTERS } from '../../guide/guideFilters';
import type { SpeciesGuideState } from '../../hooks/useSpeciesGuide';
import { guideText } from '../../i18n/guideText';
import { Banner } from '../Banner';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { HabitatChips } from './HabitatChips';

export function GuideControls({ guide }: { guide: SpeciesGuideState }): ReactNode {
  const { criteria, updateCriteria, speciesByFilter, hasPosition } = guide;
  return (
    <>
      <TextField
        testID="guide.search"
        label={guideText.search}
        placeholder={guideText.search}
        value={criteria.query}
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        enterKeyHint="search"
        onChangeText={(query) => updateCriteria({ query })}
      />
      <SegmentedControl
        testID="guide.filter"
        values={GUIDE_FILTERS}
        labels={
          hasPosition ? guideText.filters : { ...guideText.filters, likely: guideText.inSeason }
        }
        selectedValue={criteria.filter}
        getCount={(filter) => speciesByFilter[filter].length}
        onSelect={(filter) => updateCriteria({ filter })}
      />
      {/* Hidden during a search, so that the first results fit above the keyboard. */}
      {(criteria.query === '' || criteria.habitat !== null) && (
        <HabitatChips
          selectedHabitat={criteria.habitat}
          onSelect={(habitat) => updateCriteria({ habitat })}
        />
      )}
      {criteria.filter === 'likely' && (
        <Banner
          icon="map-marker-outline"
          {...(hasPosition ? guideText.likelyLocally : guideText.likelyNationally)}
        />
      )}
    </>
  );
}
