import { startAppRuntime } from '../../src/runtime/appRuntime';
import { createFakeServices } from '../fakeServices';
import { flushPromises } from '../flushPromises';
import { createEnvironment, type Environment } from './environment';
import { createFaultInjector, type Fault, type FaultInjector } from './faultInjector';
import { listViolations } from './invariants';
import { OPERATIONS, type Context, type Operation } from './operations';

/** Operations that run concurrently until the app is idle or its process exits. */
type Step = {
  /** Starts a new process, as does any step after an exit. The operations overlap its launch. */
  isLaunch?: boolean;
  operations?: Operation[];
  fault?: Fault;
  schedule?: number[];
};

type AppProcess = { injector: FaultInjector; runtime?: Context['runtime'] };

/** A launch without faults, and the events that any unfinished work may wait for. */
const RECOVERY_STEPS: Step[] = [
  { isLaunch: true, operations: [{ name: 'resendUnacknowledgedFiles' }] },
  { operations: [{ name: 'setNetworkState', networkState: 'online' }] },
  { operations: [{ name: 'skipRetryDelay' }, { name: 'retryContributions' }] },
];

function createInterceptedServices(environment: Environment, injector: FaultInjector) {
  const { disk, server, watchCopies } = environment;
  const services = createFakeServices(disk);
  const { connectivityMonitor, contributionApi, fileStorage, watchInbox } = services;
  injector.interceptMethods(services.keyValueStorage);
  injector.interceptMethods(fileStorage, ['getDocumentUri', 'getTemporaryUri']);
  const { openReader, writeFile } = fileStorage;
  fileStorage.openReader = async (fileUri) => injector.interceptMethods(await openReader(fileUri));
  // Two calls, because a write is not atomic: a fault can leave half of the file.
  fileStorage.writeFile = async (fileUri, bytes) => {
    await writeFile(fileUri, bytes.subarray(0, bytes.length / 2));
    await writeFile(fileUri, bytes);
  };
  contributionApi.uploadContribution = (fields, audioUri) =>
    injector
      .interceptCall('upload', () => server.receiveUpload(fields, disk.files.get(audioUri)))
      .catch(() => ({ outcome: 'unreachable' }));
  watchInbox.acknowledgeFile = (fileName) => {
    watchCopies.find((copy) => copy.fileName === fileName).isAcknowledged = true;
  };
  connectivityMonitor.setOnline(server.networkState !== 'offline');
  return services;
}

function createSimulation() {
  const environment = createEnvironment();
  let appProcess: AppProcess | undefined;

  function getContext(): Context {
    return { ...environment, runtime: appProcess.runtime };
  }

  async function launchApp() {
    // Clearing the timers of the previous process also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    const launched: AppProcess = { injector: createFaultInjector() };
    appProcess = launched;
    const services = createInterceptedServices(environment, launched.injector);
    launched.runtime = (await startAppRuntime(services)) as Context['runtime'];
  }

  /** Resolves to the names of the calls that the step made. */
  async function runStep({ isLaunch, operations = [], fault, schedule = [0] }: Step) {
    environment.model.startStep();
    const waitingOperations = new Set(operations);
    const errors: unknown[] = [];
    let runningCount = 0;

    async function trackTask(task: Promise<void>) {
      runningCount += 1;
      await task.catch((error) => errors.push(error));
      runningCount -= 1;
    }

    async function startDueOperations(callIndex: number) {
      const { injector, runtime } = appProcess;
      for (const operation of waitingOperations) {
        if (runtime && (injector.isIdle() || callIndex >= (operation.startCallIndex ?? 0))) {
          waitingOperations.delete(operation);
          void trackTask(OPERATIONS[operation.name](getContext(), operation));
          await flushPromises();
        }
      }
    }

    if (isLaunch || !appProcess?.runtime) {
      void trackTask(launchApp());
    }
    const result = await appProcess.injector.runCalls(fault, schedule, startDueOperations);
    if (result.hasExited) {
      appProcess = undefined;
    } else if (runningCount > 0) {
      throw new Error(`${runningCount} operations never settled`);
    }
    if (!fault && errors.length > 0) {
      throw new Error('An operation failed without an injected fault', { cause: errors[0] });
    }
    return result.callNames;
  }

  return { getContext, runStep };
}

/** Runs `steps` on a new phone, relaunches it and checks the invariants. Needs fake timers. */
export async function runScenario(steps: Step[]) {
  const { getContext, runStep } = createSimulation();
  const callNamesByStep: string[][] = [];
  for (const step of [...steps, ...RECOVERY_STEPS]) {
    callNamesByStep.push(await runStep(step));
  }
  const violations = listViolations(getContext());
  // Only after the first check, because a second delivery would replace a lost watch recording.
  await runStep({ operations: [{ name: 'resendAllFiles' }] });
  return {
    callNamesByStep,
    violations: [...new Set([...violations, ...listViolations(getContext())])],
  };
}
