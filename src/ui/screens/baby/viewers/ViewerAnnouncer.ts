import { useAnnouncement } from '../../../components/useAnnouncement';
import { useViewerLines } from './useViewerLines';

/** Announces each change of viewers once, however many indicators are mounted. */
export function ViewerAnnouncer(): null {
  const lines = useViewerLines();
  useAnnouncement(lines.flatMap(({ label, names }) => [label, names]).join('\n'));
  return null;
}
