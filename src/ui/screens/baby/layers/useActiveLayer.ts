import { useSnapshot } from 'valtio';
import { useBabyServices } from '../../../contexts';

/** Returns the layer that covers the Baby Device's screens. The night light has priority over dim mode. */
export function useActiveLayer(): 'nightLight' | 'dim' | null {
  const { isDimmed, nightLightLevel } = useSnapshot(useBabyServices().screen.state);
  if (nightLightLevel > 0) return 'nightLight';
  return isDimmed ? 'dim' : null;
}
