import { createContext, useContext, type ReactNode } from 'react';

import type { NativeModules } from './modules';

const NativeModulesContext = createContext<NativeModules | null>(null);

interface NativeModulesProviderProps {
  nativeModules: NativeModules;
  children: ReactNode;
}

export function NativeModulesProvider({ nativeModules, children }: NativeModulesProviderProps) {
  return <NativeModulesContext value={nativeModules}>{children}</NativeModulesContext>;
}

export function useNativeModules(): NativeModules {
  const nativeModules = useContext(NativeModulesContext);
  if (!nativeModules) {
    throw new Error('useNativeModules was called outside NativeModulesProvider');
  }
  return nativeModules;
}
