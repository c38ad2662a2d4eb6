import type { ReactNode } from 'react';

import { SpeciesGuide } from '../components/guide/SpeciesGuide';
import { useConfirmSpecies } from '../hooks/useConfirmSpecies';
import type { ScreenProps } from '../navigation/routes';

export function SpeciesPickerScreen({ route }: ScreenProps<'SpeciesPicker'>): ReactNode {
  const confirmSpecies = useConfirmSpecies(route.params.recordingId);
  return <SpeciesGuide onSelect={confirmSpecies} />;
}
