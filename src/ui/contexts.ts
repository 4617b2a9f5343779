import { createContext, use, type Context } from 'react';
import type { AppServices } from '../core/app/createAppServices';
import type { BabyServices } from '../core/baby/createBabyServices';
import type { ParentServices } from '../core/parent/createParentServices';
import type { PlatformViews } from './PlatformViews';

export const PlatformViewsContext = createContext<PlatformViews | null>(null);
export const AppServicesContext = createContext<AppServices | null>(null);
export const BabyServicesContext = createContext<BabyServices | null>(null);
export const ParentServicesContext = createContext<ParentServices | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

export function usePlatformViews(): PlatformViews {
  return useRequiredContext(PlatformViewsContext, 'PlatformViewsContext');
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useBabyServices(): BabyServices {
  return useRequiredContext(BabyServicesContext, 'BabyServicesContext');
}

export function useParentServices(): ParentServices {
  return useRequiredContext(ParentServicesContext, 'ParentServicesContext');
}
