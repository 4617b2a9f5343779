import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { advanceTime, createPairedDevices } from '../../../../test/support/scenarios';
import { setUpTestbed } from '../../../../test/support/Testbed';
import { createI18n } from '../../../i18n/createI18n';
import { AppServicesContext, ParentServicesContext, PlatformViewsContext } from '../../contexts';
import type { PlatformViews } from '../../PlatformViews';
import { CameraRow } from './cameraList/CameraRow';
import { LiveHeader } from './live/LiveHeader';
import { ParentRoot } from './ParentRoot';
import { SoundMeter } from './sound/SoundMeter';

const VIEWS: PlatformViews = { VideoView: ({ testID }) => <View testID={testID} />, QrScanner: () => null };

const testbed = setUpTestbed();

async function openCameraList() {
  const { parentDevice } = await createPairedDevices(testbed);
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <PlatformViewsContext value={VIEWS}>
        <AppServicesContext value={parentDevice.app}>
          <ParentServicesContext value={parentDevice.parent}>
            <ParentRoot />
          </ParentServicesContext>
        </AppServicesContext>
      </PlatformViewsContext>
    </I18nextProvider>,
  );
  await act(() => advanceTime(1_000));
  return parentDevice;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => advanceTime(0));
}

async function openLiveView(buttonNames: string[]) {
  const parentDevice = await openCameraList();
  for (const name of buttonNames) await pressButton(name);
  await act(() => advanceTime(2_000));
  return parentDevice;
}

/** Lists the elements that render during `action`. A render gives each element a new props object. */
async function listRenderedElements(action: () => Promise<void>) {
  const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));
  await action();
  return screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props));
}

describe('opening a camera', () => {
  afterEach(() => screen.unmount());

  test('does not render the rows of the Camera List', async () => {
    await openCameraList();
    const row = screen.UNSAFE_getByType(CameraRow);

    const renderedElements = await listRenderedElements(() => pressButton(/^Nursery/));

    expect(renderedElements.includes(screen.UNSAFE_getByType(LiveHeader))).toBe(true);
    expect(renderedElements.some(({ parent }) => parent === row)).toBe(false);
  });

  test('defers Single View while the camera has not answered', async () => {
    const parentDevice = await openCameraList();
    parentDevice.platform.host.setBlocked('tcp', true);

    await pressButton(/^Nursery/);

    expect(screen.queryByTestId('camera-picture')).not.toBeOnTheScreen();
  });

  test('renders Single View after 100 ms without an answer', async () => {
    const parentDevice = await openCameraList();
    parentDevice.platform.host.setBlocked('tcp', true);
    await pressButton(/^Nursery/);

    await act(() => advanceTime(100));

    expect(screen.getByTestId('camera-picture')).toBeOnTheScreen();
  });

  test('does not render Single View again when the picture starts', async () => {
    await openCameraList();
    await pressButton(/^Nursery/);
    expect(screen.queryByText('Live')).not.toBeOnTheScreen();

    const renderedElements = await listRenderedElements(() => act(() => advanceTime(2_000)));

    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(renderedElements.includes(screen.UNSAFE_getByType(LiveHeader))).toBe(false);
  });
});

describe.each([
  { viewName: 'the grid', buttonNames: ['Monitor'] },
  { viewName: 'Single View', buttonNames: ['Monitor', 'Open Nursery'] },
])('in $viewName', ({ buttonNames }) => {
  afterEach(() => screen.unmount());

  test('sound levels render the meter, and neither the video nor the screen around it', async () => {
    await openLiveView(buttonNames);

    const renderedElements = await listRenderedElements(() => act(() => advanceTime(1_000)));

    const meterElements = screen
      .UNSAFE_getAllByType(SoundMeter)
      .flatMap((meter) => meter.findAll(() => true));
    const otherElements = renderedElements.filter((element) => !meterElements.includes(element));
    expect(screen.getByTestId(/^camera-video-/)).toBeOnTheScreen();
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(otherElements.map(({ type }) => type)).toEqual([]);
  });

  test('sound levels render nothing in the background', async () => {
    const parentDevice = await openLiveView(buttonNames);
    parentDevice.platform.lifecycle.setForeground(false);
    await act(() => advanceTime(0));

    const renderedElements = await listRenderedElements(() => act(() => advanceTime(1_000)));

    expect(renderedElements.map(({ type }) => type)).toEqual([]);
  });
});
