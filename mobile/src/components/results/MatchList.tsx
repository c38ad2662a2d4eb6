import type { ReactNode } from 'react';

import type { Recording } from '../../types/recording';
import { Column } from '../Stack';
import { MatchCard } from './MatchCard';

export function MatchList({ recording }: { recording: Recording }): ReactNode {
  return (
    <Column testID="matches">
      {recording.matches.map((match) => (
        <MatchCard key={match.speciesId} recording={recording} match={match} />
      ))}
    </Column>
  );
}
