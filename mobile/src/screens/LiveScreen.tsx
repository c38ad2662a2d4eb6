import type { ReactNode } from 'react';

import { Banner } from '../components/Banner';
import { IllustratedState } from '../components/IllustratedState';
import { LiveBirdGrid } from '../components/live/LiveBirdGrid';
import { LiveControls } from '../components/live/LiveControls';
import { UnsavedBirdsGuard } from '../components/live/UnsavedBirdsGuard';
import { Page } from '../components/Page';
import { LowStorageBanner } from '../components/record/LowStorageBanner';
import { MicrophoneDeniedState } from '../components/record/MicrophoneDeniedState';
import { useRuntime } from '../context/RuntimeContext';
import { useLiveSession } from '../hooks/useLiveSession';
import { useStore, useStoreSelector } from '../hooks/useStore';
import { liveText } from '../i18n/liveText';
import { isStopped } from '../live/liveSession';

export function LiveScreen(): ReactNode {
  const { isMicrophoneDenied, isStorageLow } = useStore(useRuntime().captureReadiness);
  const session = useLiveSession();
  const phase = useStore(session.phase);
  const hasBirds = useStoreSelector(session.birdList, (birds) => birds.length > 0);

  function renderStatus(): ReactNode {
    if (isMicrophoneDenied) {
      return <MicrophoneDeniedState />;
    }
    if (hasBirds) {
      // The Resume button explains a pause that the user asked for.
      const needsExplanation = isStopped(phase) && phase !== 'paused';
      return (
        needsExplanation && (
          <Banner tone="warning" icon="microphone-off" {...liveText.stopReasons[phase]} />
        )
      );
    }
    return isStopped(phase) ? (
      <IllustratedState illustration="microphoneDenied" {...liveText.stopReasons[phase]} />
    ) : (
      <IllustratedState
        illustration="singing"
        title={liveText.listening}
        message={liveText.listeningMessage}
      />
    );
  }

  return (
    <Page testID="live.screen" footer={!isMicrophoneDenied && <LiveControls session={session} />}>
      {isStorageLow && <LowStorageBanner />}
      {renderStatus()}
      {hasBirds && <LiveBirdGrid birdList={session.birdList} />}
      <UnsavedBirdsGuard session={session} />
    </Page>
  );
}
