import { getInitialRoutes, getLiveScreens } from './liveRoutes';

const CAMERA_LIST = { name: 'CameraList' };
const SINGLE_VIEW = { name: 'SingleView', params: { cameraId: 'nursery' } };

test('keeps the grid open beneath Single View', () => {
  const screens = getLiveScreens([CAMERA_LIST, { name: 'Grid' }, SINGLE_VIEW]);

  expect(screens).toEqual({ isGridOpen: true, singleCameraId: 'nursery', isCovered: false });
});

test('reports a live screen beneath another screen as covered', () => {
  const screens = getLiveScreens([CAMERA_LIST, SINGLE_VIEW, { name: 'Premium' }]);

  expect(screens).toEqual({ isGridOpen: false, singleCameraId: 'nursery', isCovered: true });
});

test("does not take Activity's camera for an open Single View", () => {
  const screens = getLiveScreens([CAMERA_LIST, { name: 'Activity', params: { cameraId: 'nursery' } }]);

  expect(screens).toEqual({ isGridOpen: false, singleCameraId: null, isCovered: false });
});

test('reopens a locked view above the screens that led to it', () => {
  const routes = getInitialRoutes({ isGridOpen: true, singleCameraId: 'nursery', isNightMode: false });

  expect(routes).toEqual([CAMERA_LIST, { name: 'Grid' }, SINGLE_VIEW]);
});
