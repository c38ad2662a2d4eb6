import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../mobile/App';
import { createSimulatedDevice } from './src/device/simulatedDevice';
import { mountDeviceFrame, needsDeviceFrame } from './src/panel/deviceFrame';
import { mountPanel } from './src/panel/mountPanel';
import { loadPreviewConfig } from './src/previewConfig';
import { createPreviewServices } from './src/services/previewServices';
import { loadStarterClips } from './src/starterClips';
import { startSimulatedWatch } from './src/watch/simulatedWatch';

async function main(): Promise<void> {
  if (needsDeviceFrame()) {
    mountDeviceFrame();
    return;
  }
  const [config, starterClips] = await Promise.all([loadPreviewConfig(), loadStarterClips()]);
  const environment = { config, starterClips, device: createSimulatedDevice() };
  const watch = startSimulatedWatch(environment);
  const services = createPreviewServices(environment, watch.phoneConnection.inbox);
  mountPanel({ ...environment, services, watch });
  registerRootComponent(() => <App services={services} />);
}

// Metro's error overlay shows a rejection.
void main();
