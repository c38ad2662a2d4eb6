import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { Recording } from '../../types/recording';
import { Card } from '../Card';
import { MatchCard } from './MatchCard';

export function MatchList({ recording }: { recording: Recording }): ReactNode {
  return (
    <Card testID="matches" style={styles.card}>
      {recording.matches.map((match) => (
        <MatchCard key={match.speciesId} recording={recording} match={match} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, borderWidth: 0 },
});
