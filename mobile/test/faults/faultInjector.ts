import { flushPromises } from '../flushPromises';

/**
 * `Before` and `After` refer to the moment at which the call takes effect. `rejectAfter` is real:
 * on iOS, AsyncStorage keeps a value whose write failed, and stores it with the next write.
 * `rejectRemaining` also rejects every later call, those of the clean-up code included.
 */
export const FAULT_KINDS = [
  'rejectBefore',
  'rejectAfter',
  'rejectRemaining',
  'exitBefore',
  'exitAfter',
] as const;

export type Fault = { kind: (typeof FAULT_KINDS)[number]; callIndex: number };

type PendingCall = {
  name: string;
  applyEffect: () => unknown;
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
};

function getFaultKind(fault: Fault | undefined, callIndex: number) {
  const isRemainingCall = fault?.kind === 'rejectRemaining' && callIndex > fault.callIndex;
  return fault?.callIndex === callIndex || isRemainingCall ? fault.kind : undefined;
}

/** Suspends the calls of one process, so that the test decides their order and their outcome. */
export function createFaultInjector() {
  const pendingCalls: PendingCall[] = [];

  function isIdle() {
    return pendingCalls.length === 0;
  }

  function interceptCall<Result>(name: string, applyEffect: () => Result | Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      pendingCalls.push({ name, applyEffect, resolve, reject });
    });
  }

  /** Replaces the methods in place, so that fakes built on `service` are intercepted too. */
  function interceptMethods<Service extends object>(service: Service, excluded: string[] = []) {
    for (const [name, method] of Object.entries(service)) {
      if (!excluded.includes(name)) {
        service[name] = (...values) => interceptCall(name, () => method(...values));
      }
    }
    return service;
  }

  /**
   * Completes one call at a time until none is pending or the process exits. `schedule` selects
   * among concurrent calls. After an exit, the remaining calls never return.
   */
  async function runCalls(
    fault: Fault | undefined,
    schedule: number[],
    onBeforeCall: (callIndex: number) => Promise<void>,
  ) {
    const callNames: string[] = [];
    for (let callIndex = 0; ; callIndex += 1) {
      await flushPromises();
      await onBeforeCall(callIndex);
      if (isIdle()) {
        return { callNames, hasExited: false };
      }
      const pendingIndex = schedule[callIndex % schedule.length] % pendingCalls.length;
      const [call] = pendingCalls.splice(pendingIndex, 1);
      callNames.push(call.name);
      const faultKind = getFaultKind(fault, callIndex);
      if (faultKind === undefined) {
        call.resolve(call.applyEffect());
        continue;
      }
      if (faultKind.endsWith('After')) {
        await Promise.allSettled([call.applyEffect()]);
      }
      if (faultKind.startsWith('exit')) {
        return { callNames, hasExited: true };
      }
      call.reject(new Error(`Injected ${faultKind} in ${call.name}`));
    }
  }

  return { interceptCall, interceptMethods, isIdle, runCalls };
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;
