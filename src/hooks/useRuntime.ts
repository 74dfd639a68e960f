import { createContext, use } from 'react';
import type { Runtime } from '../application/runtime';
import type { Store } from '../application/store';
import type { Services } from '../services/types/Services';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
}

export const useServices = (): Services => useRuntime().services;

export const useDispatch = (): Store['dispatch'] => useRuntime().store.dispatch;
