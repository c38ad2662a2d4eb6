import type { ReactElement, ReactNode } from 'react';

import { CardList } from '../components/CardList';
import { ContributionCard } from '../components/contributions/ContributionCard';
import { IllustratedState } from '../components/IllustratedState';
import { Spinner } from '../components/Spinner';
import { useRuntime } from '../context/RuntimeContext';
import { useOpenTab } from '../hooks/useOpenTab';
import { useStore } from '../hooks/useStore';
import { commonText } from '../i18n/commonText';
import { contributionText } from '../i18n/contributionText';
import { libraryText } from '../i18n/libraryText';
import type { LoadStatus } from '../state/store';

export function ContributionsScreen(): ReactNode {
  const { contributionRepository, uploadQueue } = useRuntime();
  const { status, contributions } = useStore(contributionRepository);
  const openTab = useOpenTab();

  const emptyStates: Record<LoadStatus, ReactElement> = {
    loading: <Spinner />,
    failed: (
      <IllustratedState
        illustration="error"
        title={contributionText.loadFailed}
        message={libraryText.loadFailedMessage}
        action={{ label: commonText.tryAgain, onPress: () => void uploadQueue.processQueue() }}
      />
    ),
    ready: (
      <IllustratedState
        illustration="contribution"
        title={contributionText.empty}
        message={contributionText.emptyMessage}
        action={{ label: contributionText.openLibrary, onPress: () => openTab('Library') }}
      />
    ),
  };

  return (
    <CardList
      testID="contributions.screen"
      items={[...contributions].reverse()}
      renderCard={(contribution) => <ContributionCard contribution={contribution} />}
      emptyState={emptyStates[status]}
    />
  );
}
