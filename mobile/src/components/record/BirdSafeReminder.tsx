import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useStore } from '../../hooks/useStore';
import { recordText } from '../../i18n/recordText';
import { Banner } from '../Banner';

export function BirdSafeReminder(): ReactNode {
  const { birdSafe } = useStore(useRuntime().settingsStore);
  return birdSafe ? (
    <Banner
      icon="headphones"
      title={recordText.birdSafeOn}
      message={recordText.birdSafeOnMessage}
    />
  ) : (
    <Banner
      tone="warning"
      icon="volume-high"
      title={recordText.birdSafeOff}
      message={recordText.birdSafeOffMessage}
    />
  );
}
