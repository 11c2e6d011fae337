import { createContext, use } from 'react';
import type { CallPorts } from '../features/call/ports';

/** What each entry point passes in: the real implementations, or the dev stand-ins. */
export type Adapters = CallPorts;

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('AdaptersContext has no provider above this component');
  return adapters;
}
