import './src/native/randomValuesPolyfill';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { createApp } from './src/createApp';
import { createNativePlatform } from './src/native/createNativePlatform';
import { QrScanner } from './src/native/QrScanner';
import { VideoView } from './src/native/VideoView';

void preventAutoHideAsync();

// The app outlives Root, which Android unmounts with its activity while monitoring continues.
let app: ReturnType<typeof createApp> | undefined;

// Android also runs this file, with no screen, when it delivers the notification that the app was killed.
// Starting the app then would cancel that notification, so the app is created on the first render.
function Root(): ReactElement {
  app ??= createApp({ platform: createNativePlatform(), views: { VideoView, QrScanner } });
  return createElement(app.RootComponent);
}

registerRootComponent(Root);
