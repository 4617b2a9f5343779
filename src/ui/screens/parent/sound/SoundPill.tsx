import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement, ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import { useSoundText } from './useSoundText';

interface SoundPillProps {
  cameraId: string;
  isCompact?: boolean;
  /** A meter, which needs the dark fill. */
  children?: ReactNode;
}

/** "Quiet" or "Sound" over a picture. It is hidden while the camera is not live. */
export function SoundPill({ cameraId, isCompact, children }: SoundPillProps): ReactElement | null {
  const { kind, summary } = useSoundText(cameraId);
  if (kind === 'notHeard') return null;
  const isHighlighted = kind === 'sound' && !children;
  return (
    <Pill
      label={summary}
      icon={isHighlighted ? AudioLines : undefined}
      tone={kind === 'sound' || kind === 'talking' ? 'accent' : 'neutral'}
      variant={isHighlighted ? 'solid' : 'scrim'}
      isCompact={isCompact}
    >
      {children}
    </Pill>
  );
}
