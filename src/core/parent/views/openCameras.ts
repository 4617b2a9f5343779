import type { GridLayout } from '../../models/gridLayout';
import type { LiveView } from '../../models/liveView';

/** The cameras of the live views at one moment. */
export interface OpenCameras {
  singleCameraId: string | null;
  gridCameraIds: string[];
  /** Every camera that has had a tile since the grid was opened. Shrinking the grid closes none of them. */
  gridHistoryCameraIds: string[];
}

export function getOpenCameras(view: LiveView, grid: GridLayout, previous?: OpenCameras): OpenCameras {
  const { singleCameraId, isGridOpen } = view;
  if (!isGridOpen) return { singleCameraId, gridCameraIds: [], gridHistoryCameraIds: [] };

  const gridCameraIds = grid.slots.filter((id) => id !== null);
  const gridHistoryCameraIds = [...new Set([...(previous?.gridHistoryCameraIds ?? []), ...gridCameraIds])];
  return { singleCameraId, gridCameraIds, gridHistoryCameraIds };
}

/** Returns them in the order in which they count toward the plan's limit: Single View, then the tiles. */
export function listOpenCameraIds({ singleCameraId, gridCameraIds }: OpenCameras): string[] {
  return [singleCameraId, ...gridCameraIds].filter((id) => id !== null);
}

/** A tile's camera counts as opened again when it is opened in Single View. */
export function listNewlyOpenedCameraIds(previous: OpenCameras, current: OpenCameras): string[] {
  return listOpenCameraIds(current).filter((id) =>
    id === current.singleCameraId ? id !== previous.singleCameraId : !previous.gridCameraIds.includes(id),
  );
}

/** Returns the cameras whose view has closed, and that no other view shows. */
export function listClosedCameraIds(previous: OpenCameras, current: OpenCameras): string[] {
  const openCameraIds = listOpenCameraIds(current);
  const closedGridCameraIds = previous.gridHistoryCameraIds.filter(
    (id) => !current.gridHistoryCameraIds.includes(id),
  );
  return [previous.singleCameraId, ...closedGridCameraIds]
    .filter((id) => id !== null)
    .filter((id) => !openCameraIds.includes(id));
}
