import BellOff from 'lucide-react-native/icons/bell-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import { useMutedLabel } from './useMutedLabel';

interface MutedPillProps {
  cameraId: string;
  isCompact?: boolean;
  /** For the smallest tiles, where the icon replaces the words that say that the chime is off too. */
  isAbbreviated?: boolean;
}

export function MutedPill({ cameraId, isCompact, isAbbreviated }: MutedPillProps): ReactElement | null {
  const { t } = useTranslation();
  const fullLabel = useMutedLabel(cameraId);
  if (fullLabel === null) return null;
  const label = isAbbreviated ? t('status.muted') : fullLabel;
  const icon = label === fullLabel ? VolumeX : BellOff;
  return <Pill variant="scrim" tone="accent" icon={icon} label={label} isCompact={isCompact} />;
}
