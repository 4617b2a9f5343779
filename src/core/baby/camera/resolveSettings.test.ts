import { createCamera } from '../../../../dev/fakes/media/cameraTables';
import { DEFAULT_CAMERA_SETTINGS, type CameraSettings } from '../../models/cameraSettings';
import { resolveSettings } from './resolveSettings';

const QVGA = { width: 320, height: 240, maxFrameRate: 10 };
const VGA = { width: 640, height: 480, maxFrameRate: 30 };
const HD = { width: 1280, height: 720, maxFrameRate: 30 };
const FULL_HD = { width: 1920, height: 1080, maxFrameRate: 60 };
const ULTRA_HD = { width: 3840, height: 2160, maxFrameRate: 30 };

function resolveChanges(changes: Partial<CameraSettings>, camera = createCamera()) {
  return resolveSettings({ ...DEFAULT_CAMERA_SETTINGS, ...changes }, { '1': camera }, 'nominal');
}

test.each([
  { formats: [ULTRA_HD, FULL_HD, HD, VGA], quality: 'high', height: 1080, frameRate: 30 },
  { formats: [{ ...FULL_HD, maxFrameRate: 20 }, HD, VGA], quality: 'medium', height: 720, frameRate: 24 },
  { formats: [HD, VGA], quality: 'medium', height: 720, frameRate: 24 },
  { formats: [{ ...HD, maxFrameRate: 15 }, VGA], quality: 'low', height: 480, frameRate: 15 },
  { formats: [QVGA], quality: 'low', height: 240, frameRate: 10 },
])(
  'resolves High to $quality when the best format is $formats.0',
  ({ formats, quality, height, frameRate }) => {
    expect(resolveChanges({ quality: 'high' }, createCamera({ formats }))).toMatchObject({
      settings: { quality },
      constraints: { height, frameRate },
    });
  },
);

test('prefers 16:9 among formats of one height', () => {
  const formats = [{ ...HD, width: 720 }, { ...HD, width: 1600 }, HD, { ...HD, width: 960 }];

  expect(resolveChanges({ quality: 'medium' }, createCamera({ formats })).constraints.width).toBe(1280);
});

test.each([
  { maxZoom: 3, expected: 3 },
  { maxZoom: 123.75, expected: 5 },
  { maxZoom: 0, expected: 1 },
])('limits zoom to $expected when the hardware reports $maxZoom', ({ maxZoom, expected }) => {
  const { settings } = resolveChanges({ zoom: 50 }, createCamera({ maxZoom }));

  expect(settings).toMatchObject({ zoom: expected, maxZoom: expected });
});

test('uses 1× when the stored lens is missing', () => {
  expect(resolveChanges({ lens: '3' }).settings.lens).toBe('1');
});
