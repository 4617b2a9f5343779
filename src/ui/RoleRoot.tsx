import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { BabyServicesContext, ParentServicesContext, useAppServices } from './contexts';
import { BabyRoot } from './screens/baby/BabyRoot';
import { useEventToasts } from './screens/common/useEventToasts';
import { ParentRoot } from './screens/parent/ParentRoot';
import { SetupRoot } from './screens/setup/SetupRoot';

export function RoleRoot(): ReactElement {
  const { phase } = useSnapshot(useAppServices().roles.state);
  useEventToasts();

  switch (phase.name) {
    case 'roleChoice':
    case 'permissions':
      return <SetupRoot />;
    case 'baby':
      return (
        <BabyServicesContext value={phase.services}>
          <BabyRoot />
        </BabyServicesContext>
      );
    case 'parent':
      return (
        <ParentServicesContext value={phase.services}>
          <ParentRoot />
        </ParentServicesContext>
      );
  }
}
