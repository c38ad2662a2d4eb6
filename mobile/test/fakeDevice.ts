import type { ContributionFields, UploadResult } from '../src/contributions/contributionApi';
import type { OutputRoute } from '../src/playback/outputRoute';
import { createEmitter } from '../src/state/store';
import type { AppVisibility, PermissionStatus } from '../src/types/device';
import type { Coordinates } from '../src/types/recording';

/** A value with a change event, as the system reports one. */
function createObservable<Value>(initialValue: Value) {
  const changes = createEmitter<Value>();
  let value = initialValue;
  return {
    subscribe: changes.subscribe,
    emitValue: changes.emit,
    getValue: () => value,
    setValue(nextValue: Value) {
      value = nextValue;
      changes.emit(value);
    },
  };
}

export function createFakeAppLifecycle() {
  const { subscribe, getValue, setValue } = createObservable<AppVisibility>('foreground');
  return { subscribe, getVisibility: getValue, setVisibility: setValue };
}

export function createFakeOutputRouteMonitor() {
  const route = createObservable<OutputRoute>({ kind: 'loudspeaker' });
  return {
    subscribe: route.subscribe,
    getOutputRoute: route.getValue,
    setOutputRoute: route.setValue,
    announceOutputRoute: route.emitValue,
  };
}

export function createFakeConnectivityMonitor() {
  const { subscribe, getValue, setValue } = createObservable(false);
  return { subscribe, isOnline: async () => getValue(), setOnline: setValue };
}

export function createFakePermission(status: PermissionStatus) {
  const permission = {
    status,
    promptAnswer: 'granted' as PermissionStatus,
    requestCount: 0,
    getStatus: async () => permission.status,
    async request() {
      permission.requestCount += 1;
      if (permission.status === 'undetermined') {
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
  return permission;
}

export function createFakeLocationProvider() {
  const provider = {
    position: null as Coordinates | null,
    watcherCount: 0,
    watchPosition(listener: (position: Coordinates) => void) {
      provider.watcherCount += 1;
      if (provider.position) {
        listener(provider.position);
      }
      return () => {
        provider.watcherCount -= 1;
      };
    },
  };
  return provider;
}

export function createFakeContributionApi() {
  const api = {
    result: { outcome: 'sent' } as UploadResult | Promise<UploadResult>,
    uploads: [] as { fields: ContributionFields; audioUri: string }[],
    async uploadContribution(fields: ContributionFields, audioUri: string) {
      api.uploads.push({ fields, audioUri });
      return api.result;
    },
  };
  return api;
}
