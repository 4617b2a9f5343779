import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import type { AppStartup } from '../core/app/AppStartup';
import type { Display } from '../core/platform/Display';
import { ToastHost } from './components/ToastHost';
import { AppServicesContext, PlatformViewsContext } from './contexts';
import { ErrorBoundary } from './ErrorBoundary';
import type { PlatformViews } from './PlatformViews';
import { RoleRoot } from './RoleRoot';
import { StorageErrorScreen } from './screens/setup/StorageErrorScreen';
import { colors } from './theme/colors';
import { fonts } from './theme/fonts';

interface AppProps {
  startup: AppStartup;
  i18n: I18n;
  display: Display;
  views: PlatformViews;
}

export function App({ startup, i18n, display, views }: AppProps): ReactElement {
  const { phase } = useSnapshot(startup.state);
  const [areFontsLoaded, fontError] = useFonts(fonts);
  // Without its fonts the app still works, in the system font.
  const canRender = (areFontsLoaded || fontError !== null) && phase.name !== 'loading';

  useEffect(() => {
    if (canRender) display.hideSplashScreen();
  }, [canRender, display]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style="light" />
        {canRender && phase.name === 'failed' && (
          <StorageErrorScreen reason={phase.reason} startup={startup} />
        )}
        {canRender && phase.name === 'ready' && (
          <PlatformViewsContext value={views}>
            <AppServicesContext value={phase.services}>
              <ErrorBoundary logger={phase.services.platform.logger}>
                <RoleRoot />
              </ErrorBoundary>
            </AppServicesContext>
          </PlatformViewsContext>
        )}
        <ToastHost />
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: colors.background } });
