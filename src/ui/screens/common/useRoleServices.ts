import { use } from 'react';
import type { BabyServices } from '../../../core/baby/createBabyServices';
import type { ParentServices } from '../../../core/parent/createParentServices';
import { BabyServicesContext, ParentServicesContext } from '../../contexts';

/** Returns the running role's services, for a component that both roles render. */
export function useRoleServices(): BabyServices | ParentServices {
  const services = use(BabyServicesContext) ?? use(ParentServicesContext);
  if (!services) throw new Error('neither BabyServicesContext nor ParentServicesContext has a provider');
  return services;
}
