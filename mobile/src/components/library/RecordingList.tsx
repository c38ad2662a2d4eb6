import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useStore } from '../../hooks/useStore';
import { commonText } from '../../i18n/commonText';
import { libraryText } from '../../i18n/libraryText';
import {
  groupByFilter,
  LIBRARY_FILTERS,
  type LibraryFilter,
} from '../../recordings/libraryFilters';
import { CardList } from '../CardList';
import { IllustratedState } from '../IllustratedState';
import { DeleteSheet } from '../recording/DeleteSheet';
import { SegmentedControl } from '../SegmentedControl';
import { Spinner } from '../Spinner';
import { Column } from '../Stack';
import { SwipeableRecording } from './SwipeableRecording';

export function RecordingList({ header }: { header: ReactNode }): ReactNode {
  const { recordingRepository, resumePendingWork } = useRuntime();
  const { status, recordings } = useStore(recordingRepository);
  const openTab = useOpenTab();
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const [deletionId, setDeletionId] = useState<string | null>(null);
  const recordingsByFilter = useMemo(() => groupByFilter(recordings), [recordings]);
  const hasRecordings = status === 'ready' && recordings.length > 0;

  function renderEmptyState(): ReactElement {
    if (status === 'loading') {
      return <Spinner />;
    }
    if (status === 'failed') {
      return (
        <IllustratedState
          illustration="error"
          title={libraryText.loadFailed}
          message={libraryText.loadFailedMessage}
          action={{ label: commonText.tryAgain, onPress: () => void resumePendingWork() }}
        />
      );
    }
    if (hasRecordings) {
      return <IllustratedState illustration="search" {...libraryText.emptyStates[filter]} />;
    }
    return (
      <IllustratedState
        illustration="emptyLibrary"
        {...libraryText.emptyStates.all}
        action={{ label: libraryText.goToRecord, onPress: () => openTab('Record') }}
      />
    );
  }

  return (
    <>
      <CardList
        testID="library.recordings"
        items={hasRecordings ? recordingsByFilter[filter] : []}
        renderCard={(recording) => (
          <SwipeableRecording recording={recording} onDelete={setDeletionId} />
        )}
        emptyState={renderEmptyState()}
        header={
          <Column gap="md">
            {header}
            {hasRecordings && (
              <SegmentedControl
                testID="library.filter"
                values={LIBRARY_FILTERS}
                labels={libraryText.filters}
                selectedValue={filter}
                getCount={(value) => recordingsByFilter[value].length}
                onSelect={setFilter}
              />
            )}
          </Column>
        }
      />
      {deletionId !== null && (
        <DeleteSheet recordingId={deletionId} onClose={() => setDeletionId(null)} />
      )}
    </>
  );
}
