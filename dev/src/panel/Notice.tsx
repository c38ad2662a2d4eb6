import { type ReactNode, useEffect } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import type { PanelProps } from '../previewEnvironment';
import { Button } from './controls';

const NOTICE_DURATION_MS = 10_000;

/** Explains a simulated state that would otherwise look like a fault in the app. */
export function Notice({ device, starterClips }: PanelProps): ReactNode {
  const notice = useStore(device.notice);
  const visibility = useStore(device.visibility);
  const { outputRoute } = useStore(device.settings);
  useEffect(() => {
    const timer = setTimeout(() => device.notice.setState(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device, notice]);

  return (
    <div className="preview-notice" aria-live="polite">
      {notice === 'noMicrophone' && (
        <p>No microphone found. Using a demo bird: {starterClips[0].label}.</p>
      )}
      {notice === 'headphonesRequired' && outputRoute === 'loudspeaker' && (
        <Button onClick={() => device.updateSettings({ outputRoute: 'headset' })}>
          Plug in simulated headphones
        </Button>
      )}
      {visibility === 'background' && (
        <Button onClick={() => device.visibility.setState('foreground')}>
          Bring the app to the foreground
        </Button>
      )}
    </div>
  );
}
