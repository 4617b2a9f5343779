import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { useAppServices } from '../../../contexts';
import { NightCheckBanner } from '../../common/NightCheckBanner';
import { NoWifiBanner } from '../../common/NoWifiBanner';
import { SnoozeBanner } from '../sound/SnoozeBanner';
import { useDeviceWarnings } from './useDeviceWarnings';
import { useHasControls } from './useHasControls';
import { WarningBanner } from './WarningBanner';

/** The offer to snooze, and one banner for the most important problem. */
export function LiveBanners({ hasNightCheck = true }: { hasNightCheck?: boolean }): ReactElement {
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const warnings = useDeviceWarnings();
  const hasControls = useHasControls();
  if (!isOnWifi) return <NoWifiBanner />;
  return (
    <>
      <SnoozeBanner />
      {warnings.length > 0 ? (
        <WarningBanner warnings={warnings} />
      ) : (
        hasNightCheck && <NightCheckBanner hasAction={hasControls} />
      )}
    </>
  );
}
