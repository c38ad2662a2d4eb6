import type { Services } from '../../mobile/src/types/services';
import type { SimulatedDevice } from './device/simulatedDevice';
import type { PreviewConfig } from './previewConfig';
import type { StarterClip } from './starterClips';
import type { SimulatedWatch } from './watch/simulatedWatch';

/** The inputs of the browser stand-ins. */
export type PreviewEnvironment = {
  config: PreviewConfig;
  device: SimulatedDevice;
  starterClips: StarterClip[];
};

/** The props of every panel section. */
export type PanelProps = PreviewEnvironment & { services: Services; watch: SimulatedWatch };
