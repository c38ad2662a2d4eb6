import { setImmediate } from 'node:timers/promises';

import { createRecordingRepository } from '../../../../mobile/src/recordings/recordingRepository';
import { startWatchImporter } from '../../../../mobile/src/watch/watchImporter';
import { createFakeServices } from '../../../../mobile/test/fakeServices';

/**
 * Starts the phone's library and importer on `disk`. Each storage call waits for `runOperation`,
 * so any event can occur between two calls, and a phone that is no longer stepped has crashed.
 */
export function startSteppedPhone(disk, acknowledgeFile) {
  const services = createFakeServices(disk);
  const operations = [];

  function waitForStep() {
    return new Promise((resolve, reject) => operations.push({ resolve, reject }));
  }

  function deferMethods(storage, methodNames) {
    const methods = methodNames.map((name) => [
      name,
      (...args) => waitForStep().then(() => storage[name](...args)),
    ]);
    return { ...storage, ...Object.fromEntries(methods) };
  }

  const fileMethodNames = ['listFileNames', 'getFileInfo', 'moveFile', 'deleteFile'];
  const steppedServices = {
    ...services,
    fileStorage: deferMethods(services.fileStorage, fileMethodNames),
    keyValueStorage: deferMethods(services.keyValueStorage, Object.keys(services.keyValueStorage)),
    watchInbox: { ...services.watchInbox, acknowledgeFile },
  };
  const recordingRepository = createRecordingRepository(steppedServices);
  void startWatchImporter({ ...steppedServices, recordingRepository }).importInbox();

  return {
    recordingRepository,
    inboxUri: services.watchInbox.directoryUri,
    announceFile: services.device.announceWatchFile,
    /** Runs the oldest waiting storage call, or rejects it with `error`. */
    async runOperation(error?: Error) {
      const operation = operations.shift();
      if (error) {
        operation?.reject(error);
      } else {
        operation?.resolve();
      }
      await setImmediate();
    },
  };
}
