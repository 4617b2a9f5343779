import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { Pill } from '../../../components/Pill';
import { useMutedLabel } from './useMutedLabel';

export function MutedPill({
  cameraId,
  isCompact,
}: {
  cameraId: string;
  isCompact?: boolean;
}): ReactElement | null {
  const label = useMutedLabel(cameraId);
  if (label === null) return null;
  return <Pill variant="scrim" tone="accent" icon={VolumeX} label={label} isCompact={isCompact} />;
}
