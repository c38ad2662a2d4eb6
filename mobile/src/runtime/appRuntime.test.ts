import { storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { startAppRuntime } from './appRuntime';

it('starts a capture while the library is still loading', async () => {
  const services = createFakeServices();
  storeRecording(services.disk);
  services.keyValueStorage.multiGet = () => new Promise(() => {});
  const { captureController, stopRuntime } = await startAppRuntime(services);

  await captureController.toggleCapture();

  expect(captureController.phase.getState()).toBe('recording');
  stopRuntime();
});
