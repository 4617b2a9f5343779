import Lamp from 'lucide-react-native/icons/lamp';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NIGHT_LIGHT_LEVELS, type NightLightLevel } from '../../../../core/models/deviceStatus';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { ViewAction, type CameraActionProps } from '../live/ViewAction';
import { useMonitor } from '../useMonitor';
import { useMonitorState } from '../useMonitorState';

/** No confirmation arrives when another parent changes the light at the same time. */
const CONFIRMATION_TIMEOUT_MS = 5_000;

export function LightAction({ cameraId, variant }: CameraActionProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pendingLevel, setPendingLevel] = useState<NightLightLevel | null>(null);
  const monitor = useMonitor(cameraId);
  const link = useMonitorState(cameraId)?.link;
  const isLive = link?.status === 'live';
  const level = link?.deviceStatus?.nightLightLevel ?? 0;
  if (pendingLevel !== null && (pendingLevel === level || !isLive)) setPendingLevel(null);

  useEffect(() => {
    if (pendingLevel === null) return;
    const timeout = setTimeout(() => setPendingLevel(null), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [pendingLevel]);

  function requestLevel(requestedLevel: NightLightLevel): void {
    setPendingLevel(requestedLevel);
    monitor?.setNightLightLevel(requestedLevel);
  }

  return (
    <>
      <ViewAction
        variant={variant}
        icon={Lamp}
        label={t(level > 0 ? 'monitor.light.labelOn' : 'monitor.light.label')}
        isActive={level > 0}
        disabled={!isLive}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('monitor.light.label')}
          subtitle={t('monitor.light.subtitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <SegmentedControl
            variant="inset"
            label={t('monitor.light.label')}
            options={NIGHT_LIGHT_LEVELS.map((value) => ({
              value,
              label: t(`monitor.light.levels.${value}`),
            }))}
            value={level}
            pendingValue={pendingLevel}
            disabled={!isLive}
            onChange={requestLevel}
          />
        </Sheet>
      )}
    </>
  );
}
