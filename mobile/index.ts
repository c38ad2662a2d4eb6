import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { type BuiltAssets, createDeviceServices } from './src/lib/createDeviceServices';

// `npm run assets:build` writes these files. Unlike import, require() type-checks without them.
const builtAssets: BuiltAssets = {
  classifierModuleId: require('./assets/model/classifier.onnx') as number,
  resamplerModuleId: require('./assets/model/resampler.onnx') as number,
  modelManifest: require('./assets/model/manifest.json'),
  samples: require('./assets/reference/samples.json') as BuiltAssets['samples'],
  sampleModuleIds: require('./assets/reference/sampleAssets.js') as BuiltAssets['sampleModuleIds'],
};

const services = createDeviceServices(builtAssets, process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
