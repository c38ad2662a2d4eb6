import type { ReactNode } from 'react';

import { useStore } from '../../../mobile/src/hooks/useStore';
import { describeModel } from '../previewConfig';
import type { PanelProps } from '../previewEnvironment';
import { WatchSection } from '../watch/WatchSection';
import { Button, Section } from './controls';
import { isDesktopLayout } from './deviceFrame';
import { DisplaySection } from './DisplaySection';
import { HeadphonesSection } from './HeadphonesSection';
import { MicrophoneSection } from './MicrophoneSection';
import { PhoneSection } from './PhoneSection';
import { ServerSection } from './ServerSection';

export function Panel(props: PanelProps): ReactNode {
  const { config, device } = props;
  const isOpen = useStore(device.isPanelOpen);
  const isBesideApp = useStore(isDesktopLayout);

  if (!isOpen && !isBesideApp) {
    return (
      <button className="panel-handle" onClick={() => device.isPanelOpen.setState(true)}>
        Demo birds &amp; controls
      </button>
    );
  }
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h2>Preview controls</h2>
        {!isBesideApp && <Button onClick={() => device.isPanelOpen.setState(false)}>Close</Button>}
      </header>
      <MicrophoneSection {...props} />
      <HeadphonesSection {...props} />
      <Section title="Classifier" hint={describeModel(config.model)} />
      <PhoneSection {...props} />
      <WatchSection {...props} />
      <ServerSection {...props} />
      <DisplaySection {...props} />
    </aside>
  );
}
