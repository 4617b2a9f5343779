import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { SoundMonitor } from '../../../../core/parent/sound/SoundMonitor';
import { useAppServices } from '../../../contexts';
import { useMonitor } from '../useMonitor';
import { MeterBars, type MeterAppearance } from './MeterBars';

/** The recent sound levels of one camera. It is the only subscriber to them, and only in the foreground. */
export function SoundMeter({
  cameraId,
  ...appearance
}: MeterAppearance & { cameraId: string }): ReactElement {
  const monitor = useMonitor(cameraId);
  const { isForeground } = useSnapshot(useAppServices().lifecycle.state);
  return monitor && isForeground ? (
    <SubscribedMeter meter={monitor.sound.meter} {...appearance} />
  ) : (
    <MeterBars samples={[]} {...appearance} />
  );
}

function SubscribedMeter({
  meter,
  ...appearance
}: MeterAppearance & Pick<SoundMonitor, 'meter'>): ReactElement {
  const { samples } = useSnapshot(meter);
  return <MeterBars samples={samples} {...appearance} />;
}
