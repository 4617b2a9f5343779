import './test/support/native/allNativeModules';
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { loadSqlJsInNode } from './dev/fakes/system/loadSqlJsInNode';
import { installAppState } from './test/support/native/installAppState';
import { nativeSqlite, nativeSqliteConnection } from './test/support/native/nativeSqlite';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual<{ randomFillSync: unknown }>('node:crypto').randomFillSync,
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: () => Promise.resolve(null),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-camera', () => {
  const getPermission = () => Promise.resolve({ granted: false, canAskAgain: true });
  return {
    Camera: { getCameraPermissionsAsync: getPermission, getMicrophonePermissionsAsync: getPermission },
  };
});

jest.useFakeTimers();

async function installEmptyDatabase() {
  const database = new (await loadSqlJsInNode()).Database();
  nativeSqliteConnection.executeSync.mockImplementation((sql, parameters) => {
    const rows: object[] = [];
    database.each(sql, parameters, (row) => rows.push(row), jest.fn());
    return { rows };
  });
}

async function renderRootComponent() {
  const RootComponent = jest.mocked(registerRootComponent).mock.lastCall?.[0];
  if (!RootComponent) throw new Error('index.ts did not call registerRootComponent');
  await renderAsync(<RootComponent />);
}

beforeAll(async () => {
  installAppState();
  await installEmptyDatabase();
});

describe('before the first render', () => {
  test('keeps the splash screen', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('does not start the app, as a headless launch on Android requires', async () => {
    await jest.advanceTimersByTimeAsync(1_000);

    expect(nativeSqlite.open).not.toHaveBeenCalled();
  });
});

describe('on a first launch', () => {
  test('shows Role Choice', async () => {
    await renderRootComponent();

    expect(await screen.findByText('Baby Device')).toBeOnTheScreen();
    expect(screen.getByText('Parent Device')).toBeOnTheScreen();
  });

  test('hides the splash screen', async () => {
    await renderRootComponent();
    await screen.findByText('Baby Device');

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

test('keeps the running app when Android recreates the activity', async () => {
  await renderRootComponent();
  await screen.unmountAsync();

  await renderRootComponent();

  expect(nativeSqlite.open).toHaveBeenCalledTimes(1);
});
