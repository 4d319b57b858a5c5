import { createContext, use, type ReactNode } from 'react';

import type { PlatformAdapters } from './adapters';

const PlatformContext = createContext<PlatformAdapters | null>(null);

interface PlatformProviderProps {
  adapters: PlatformAdapters;
  children: ReactNode;
}

export function PlatformProvider({ adapters, children }: PlatformProviderProps) {
  return <PlatformContext value={adapters}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformAdapters {
  const adapters = use(PlatformContext);
  if (!adapters) {
    throw new Error('usePlatform must be called inside PlatformProvider');
  }
  return adapters;
}
