import { createRoot } from 'react-dom/client';

import type { PanelProps } from '../previewEnvironment';
import { applyDisplaySettings, getDeviceFrame } from './deviceFrame';
import { Notice } from './Notice';
import { Panel } from './Panel';
import { ShareDialog } from './ShareDialog';

/** Renders the controls in a React root of their own, outside the device frame if there is one. */
export function mountPanel(props: PanelProps): void {
  const { settings } = props.device;
  applyDisplaySettings(settings.getState());
  settings.subscribe(() => applyDisplaySettings(settings.getState()));

  const hostDocument = getDeviceFrame()?.ownerDocument ?? document;
  const container = hostDocument.createElement('div');
  container.id = 'preview-controls';
  // The host document outlives a reload of the frame.
  hostDocument.getElementById(container.id)?.remove();
  hostDocument.body.append(container);
  createRoot(container).render(
    <>
      <Panel {...props} />
      <Notice {...props} />
      <ShareDialog {...props} />
    </>,
  );
}
