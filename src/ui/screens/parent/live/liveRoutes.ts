import type { LiveView } from '../../../../core/models/liveView';
import type { LiveScreens } from '../../../../core/parent/views/LiveViewService';

interface StackRoute {
  name: string;
  params?: object;
}

/** `routes` is ordered from the bottom of the stack to its top. */
export function getLiveScreens(routes: readonly StackRoute[]): LiveScreens {
  const liveRoutes = routes.filter(({ name }) => name === 'Grid' || name === 'SingleView');
  const params = liveRoutes.find(({ name }) => name === 'SingleView')?.params;
  return {
    isGridOpen: liveRoutes.some(({ name }) => name === 'Grid'),
    singleCameraId: params && 'cameraId' in params ? String(params.cameraId) : null,
    isCovered: liveRoutes.length > 0 && liveRoutes.at(-1) !== routes.at(-1),
  };
}

export function getInitialRoutes({ isGridOpen, singleCameraId }: LiveView): StackRoute[] {
  const routes: StackRoute[] = [{ name: 'CameraList' }];
  if (isGridOpen) routes.push({ name: 'Grid' });
  if (singleCameraId !== null) routes.push({ name: 'SingleView', params: { cameraId: singleCameraId } });
  return routes;
}
