import './src/native/randomValuesPolyfill';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy } from 'react';
import { createApp } from './src/createApp';
import { createNativePlatform } from './src/native/createNativePlatform';
import { QrScanner } from './src/native/QrScanner';
import { VideoView } from './src/native/VideoView';

void preventAutoHideAsync();

// Android also runs this file, with no screen, when it delivers the notification that the app was killed.
// Starting the app then would cancel that notification, so the app is created on the first render.
const RootComponent = lazy(() => {
  const app = createApp({ platform: createNativePlatform(), views: { VideoView, QrScanner } });
  return Promise.resolve({ default: app.RootComponent });
});

registerRootComponent(RootComponent);
