import { startAppRuntime, type AppRuntime } from '../src/runtime/appRuntime';
import { createFakeServices, type FakeServices } from './fakeServices';

const runtimes: AppRuntime[] = [];

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stopRuntime()));

/** Starts the app without its screens and waits for the work that a launch resumes. */
export async function launchRuntime(services = createFakeServices()) {
  const runtime = await startAppRuntime(services);
  runtimes.push(runtime);
  await runtime.resumePendingWork();
  return runtime as AppRuntime & FakeServices;
}

/** Starts the app again on the disk of `previous`. */
export function relaunchRuntime(previous: AppRuntime & FakeServices) {
  previous.stopRuntime();
  return launchRuntime(createFakeServices(previous.disk));
}
