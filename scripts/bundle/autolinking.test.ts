import { beforeAll, describe, expect, it } from 'vitest';

import { checkAutolinking, listLinkedModules } from './autolinking';
import { PLATFORMS } from './checkExport';

describe.each(PLATFORMS)('%s', (platform) => {
  let linkedModules;

  beforeAll(async () => {
    linkedModules = await listLinkedModules(platform);
  });

  it('links ONNX Runtime and the audio module', () => {
    expect(() => checkAutolinking(platform, linkedModules)).not.toThrow();
  });

  it('links react-native-watch-connectivity only on iOS', () => {
    expect(linkedModules.includes('react-native-watch-connectivity')).toBe(platform === 'ios');
  });
});

it('names a required module that is not linked', () => {
  expect(() => checkAutolinking('android', ['yardsong-audio'])).toThrow(
    'does not list onnxruntime-react-native for android',
  );
});
