import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import { tones } from '../../../theme/tones';
import { getCameraStatusText } from '../getCameraStatusText';
import { useMonitorState } from '../useMonitorState';
import { usePictureState } from './usePictureState';

/** "Live" or "Connecting…". The picture's cover names every other status. */
export function StatusPill({
  cameraId,
  isCompact,
}: {
  cameraId: string;
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const link = useMonitorState(cameraId)?.link;
  const pictureState = usePictureState(cameraId);
  if (!link || pictureState === 'fault') return null;
  const { title, tone } = getCameraStatusText(t, link);
  return <Pill variant="scrim" label={title} dotColor={tones[tone].main} isCompact={isCompact} />;
}
