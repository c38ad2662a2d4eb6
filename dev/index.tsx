import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../mobile/App';
import { createSimulatedDevice } from './src/device/simulatedDevice';
import { mountDeviceFrame, needsDeviceFrame } from './src/panel/deviceFrame';
import { mountPanel } from './src/panel/mountPanel';
import { loadPreviewConfig } from './src/previewConfig';
import { createPreviewServices } from './src/services/previewServices';
import { loadStarterClips } from './src/starterClips';

async function main(): Promise<void> {
  if (needsDeviceFrame()) {
    mountDeviceFrame();
    return;
  }
  const [config, starterClips] = await Promise.all([loadPreviewConfig(), loadStarterClips()]);
  const environment = { config, starterClips, device: createSimulatedDevice() };
  const services = createPreviewServices(environment);
  mountPanel({ ...environment, services });
  registerRootComponent(() => <App services={services} />);
}

// Metro's error overlay shows a rejection.
void main();
