import { createCamera } from '../../../../dev/fakes/media/cameraTables';
import type { CameraDescriptor } from '../../platform/MediaCapture';
import { mapLenses } from './mapLenses';

// Horizontal fields of view of a 4:3 sensor. Each comment gives the 35 mm equivalent focal length.
const ULTRA_WIDE = createCamera({ deviceId: 'ultraWide', fieldOfViewDegrees: 106.2 }); // 13 mm
const NARROW_ULTRA_WIDE = createCamera({ deviceId: 'ultraWide', fieldOfViewDegrees: 91 }); // 17 mm
const MAIN = createCamera({ deviceId: 'main', fieldOfViewDegrees: 67.3 }); // 26 mm
const MACRO = createCamera({ deviceId: 'macro', fieldOfViewDegrees: 69.4 }); // 25 mm
const TELEPHOTO_2X = createCamera({ deviceId: 'telephoto2x', fieldOfViewDegrees: 36.8 }); // 52 mm
const TELEPHOTO_3X = createCamera({ deviceId: 'telephoto3x', fieldOfViewDegrees: 25.3 }); // 77 mm
const TELEPHOTO_5X = createCamera({ deviceId: 'telephoto5x', fieldOfViewDegrees: 16.4 }); // 120 mm
const TELEPHOTO_10X = createCamera({ deviceId: 'telephoto10x', fieldOfViewDegrees: 8.6 }); // 230 mm
const FRONT = createCamera({ deviceId: 'front', facing: 'front', fieldOfViewDegrees: 73.9 }); // 23 mm
const ULTRA_WIDE_FRONT = { ...FRONT, fieldOfViewDegrees: ULTRA_WIDE.fieldOfViewDegrees };

/** A virtual camera reports the field of view of one of its physical cameras. */
function createVirtualCamera(physicalCamera: CameraDescriptor) {
  return { ...physicalCamera, deviceId: 'virtual', isVirtual: true };
}

test.each<[string, CameraDescriptor[], Record<string, string>]>([
  ['a single camera', [FRONT, MAIN], { 1: 'main' }],
  ['a dual camera with an ultra-wide lens', [MAIN, FRONT, ULTRA_WIDE], { 0.5: 'ultraWide', 1: 'main' }],
  ['a dual camera with a 0.65× lens', [MAIN, NARROW_ULTRA_WIDE], { 0.5: 'ultraWide', 1: 'main' }],
  ['a dual camera with a telephoto lens', [MAIN, FRONT, TELEPHOTO_2X], { 1: 'main', 2: 'telephoto2x' }],
  [
    'a triple camera',
    [MAIN, FRONT, ULTRA_WIDE, TELEPHOTO_3X],
    { 0.5: 'ultraWide', 1: 'main', 3: 'telephoto3x' },
  ],
  [
    'a triple camera that lists its main camera last',
    [TELEPHOTO_2X, ULTRA_WIDE, MAIN],
    { 0.5: 'ultraWide', 1: 'main', 2: 'telephoto2x' },
  ],
  ['a 5× lens to no label', [MAIN, TELEPHOTO_5X], { 1: 'main' }],
  [
    'a 10× lens that precedes the 3× lens',
    [MAIN, TELEPHOTO_10X, TELEPHOTO_3X],
    { 1: 'main', 3: 'telephoto3x' },
  ],
  [
    'virtual cameras beside their physical ones',
    [createVirtualCamera(ULTRA_WIDE), createVirtualCamera(MAIN), MAIN, ULTRA_WIDE],
    { 0.5: 'ultraWide', 1: 'main' },
  ],
  [
    'a main camera that is only virtual',
    [createVirtualCamera(MAIN), MACRO, ULTRA_WIDE],
    { 0.5: 'ultraWide', 1: 'virtual' },
  ],
  [
    'duplicate cameras',
    [MAIN, ULTRA_WIDE, { ...MAIN, deviceId: 'copy1' }, { ...ULTRA_WIDE, deviceId: 'copy2' }],
    { 0.5: 'ultraWide', 1: 'main' },
  ],
  ['a macro camera to no label', [MAIN, MACRO], { 1: 'main' }],
  ['a camera without video formats to no label', [MAIN, { ...TELEPHOTO_2X, formats: [] }], { 1: 'main' }],
  ['an ultra-wide front camera to no label', [MAIN, ULTRA_WIDE_FRONT], { 1: 'main' }],
  [
    'cameras without a field of view',
    [MAIN, ULTRA_WIDE].map((camera) => ({ ...camera, fieldOfViewDegrees: null })),
    { 1: 'main' },
  ],
  ['a front-only tablet', [ULTRA_WIDE_FRONT], { 1: 'front' }],
  ['a device without a camera', [], {}],
])('maps %s', (_description, cameras, expected) => {
  const deviceIds = Object.entries(mapLenses(cameras)).map(([lens, camera]) => [lens, camera.deviceId]);

  expect(Object.fromEntries(deviceIds)).toEqual(expected);
});
