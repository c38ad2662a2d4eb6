import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import { liveText } from '../../i18n/liveText';
import type { LiveBirdList } from '../../live/liveBirdList';
import { spacing } from '../../theme';
import { Section } from '../Section';
import { LiveBirdCard } from './LiveBirdCard';

export function LiveBirdGrid({ birdList }: { birdList: LiveBirdList }): ReactNode {
  const birds = useStore(birdList);
  const cellWidth = useIsWide() ? '50%' : '100%';
  return (
    <Section title={liveText.formatBirdCount(birds.length)}>
      <View style={styles.grid}>
        {birds.map((bird) => (
          <View key={bird.speciesId} style={[styles.cell, { width: cellWidth }]}>
            <LiveBirdCard bird={bird} birdList={birdList} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
