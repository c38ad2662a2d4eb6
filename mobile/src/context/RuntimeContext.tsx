import { createContext, useContext, type ReactNode } from 'react';

import type { AppRuntime } from '../runtime/appRuntime';

const RuntimeContext = createContext<AppRuntime | null>(null);

type RuntimeProviderProps = { runtime: AppRuntime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a RuntimeProvider ancestor');
  }
  return runtime;
}
