import {type Context, createContext, useContext} from 'react';

import type {PlatformAdapters} from '../platform/adapters';
import type {AccountServices} from '../runtime/accountServices';
import type {AppRuntime} from '../runtime/AppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const ServicesContext = createContext<AccountServices | null>(null);

export function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useAdapters(): PlatformAdapters {
  return useRuntime().adapters;
}

/** Available while an account is signed in. */
export function useServices(): AccountServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
