import type { Viewer } from '../../../../core/baby/viewers/ViewerSession';

/** In display order. */
const ACTIVITIES = ['watching', 'listening', 'connecting', 'reconnecting'] as const;

export interface ViewerGroup {
  activity: (typeof ACTIVITIES)[number];
  names: string[];
}

function getActivity({ status, isWatching }: Viewer): ViewerGroup['activity'] {
  if (status !== 'live') return status;
  return isWatching ? 'watching' : 'listening';
}

/** Groups the viewers' names by activity. Without a live viewer, an empty `watching` group carries the count 0. */
export function groupViewers(viewers: readonly Viewer[]): ViewerGroup[] {
  const groups = ACTIVITIES.map((activity) => ({
    activity,
    names: viewers.filter((viewer) => getActivity(viewer) === activity).map(({ parentName }) => parentName),
  })).filter(({ names }) => names.length > 0);
  const hasLiveViewer = viewers.some(({ status }) => status === 'live');
  return hasLiveViewer ? groups : [{ activity: 'watching', names: [] }, ...groups];
}
