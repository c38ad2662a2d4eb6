import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { LifeListSummary } from '../components/guide/LifeListSummary';
import { SpeciesGuide } from '../components/guide/SpeciesGuide';
import { RecordingList } from '../components/library/RecordingList';
import { SegmentedControl } from '../components/SegmentedControl';
import { libraryText } from '../i18n/libraryText';

const SEGMENTS = ['recordings', 'birds'] as const;

export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('recordings');
  const segmentedControl = (
    <SegmentedControl
      testID="library.segment"
      values={SEGMENTS}
      labels={libraryText.segments}
      selectedValue={segment}
      onSelect={setSegment}
    />
  );

  if (segment === 'recordings') {
    return <RecordingList header={segmentedControl} />;
  }
  return (
    <SpeciesGuide
      header={
        <>
          {segmentedControl}
          <LifeListSummary />
        </>
      }
      onSelect={({ id }) => navigation.navigate('SpeciesDetail', { speciesId: id })}
    />
  );
}
