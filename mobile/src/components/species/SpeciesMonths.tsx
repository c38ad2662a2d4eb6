import type { ReactNode } from 'react';

import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { speciesText } from '../../i18n/speciesText';
import { getMonthsPresent, isInsidePresenceGrid } from '../../species/presence';
import type { Species } from '../../types/species';
import { Section } from '../Section';
import { MonthStrip } from './MonthStrip';

export function SpeciesMonths({ species }: { species: Species }): ReactNode {
  const position = useCurrentPosition();
  return (
    <>
      {position && isInsidePresenceGrid(position) && (
        <Section title={speciesText.localMonths}>
          <MonthStrip monthsPresent={getMonthsPresent(species.id, position)} />
        </Section>
      )}
      <Section title={speciesText.months}>
        <MonthStrip monthsPresent={species.monthsPresent} />
      </Section>
    </>
  );
}
