import type { LucideIcon } from 'lucide-react-native';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useBabyServices } from '../../../contexts';
import { groupViewers, type ViewerGroup } from './groupViewers';

export interface ViewerLine {
  icon: LucideIcon;
  tone: 'neutral' | 'success' | 'accent';
  label: string;
  /** Empty when nobody is connected. */
  names: string;
}

const ACTIVITY_APPEARANCE: Record<ViewerGroup['activity'], Pick<ViewerLine, 'icon' | 'tone'>> = {
  watching: { icon: Eye, tone: 'success' },
  listening: { icon: Ear, tone: 'success' },
  connecting: { icon: Wifi, tone: 'neutral' },
  reconnecting: { icon: RefreshCw, tone: 'accent' },
};

/** Returns the translated lines of the viewer indicator. */
export function useViewerLines(): ViewerLine[] {
  const { t } = useTranslation();
  const { viewers } = useSnapshot(useBabyServices().viewers.state);
  const separator = t('common.format.listSeparator');
  const lines = groupViewers(viewers).map(({ activity, names }): ViewerLine => ({
    icon: ACTIVITY_APPEARANCE[activity].icon,
    tone: names.length > 0 ? ACTIVITY_APPEARANCE[activity].tone : 'neutral',
    label: t(`baby.viewers.${activity}`, { count: names.length }),
    names: names.join(separator),
  }));
  const talkerNames = viewers.filter(({ isTalking }) => isTalking).map(({ parentName }) => parentName);
  if (talkerNames.length === 0) return lines;
  return [
    ...lines,
    { icon: Mic, tone: 'accent', label: t('baby.viewers.talking'), names: talkerNames.join(separator) },
  ];
}
