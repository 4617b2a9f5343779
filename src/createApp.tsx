import type { i18n as I18n } from 'i18next';
import type { ComponentType } from 'react';
import { AppStartup } from './core/app/AppStartup';
import type { AppServices } from './core/app/createAppServices';
import type { Platform } from './core/platform/Platform';
import { DisposableGroup } from './core/runtime/DisposableGroup';
import { createI18n } from './i18n/createI18n';
import { resolveLanguage } from './i18n/resolveLanguage';
import { startNotifications } from './notifications/startNotifications';
import { App } from './ui/App';
import type { PlatformViews } from './ui/PlatformViews';

interface AppOptions {
  platform: Platform;
  views: PlatformViews;
}

interface RunningApp {
  RootComponent: ComponentType;
  startup: AppStartup;
  dispose: () => void;
}

/** Starts the app. Its services run whether or not `RootComponent` is mounted. */
export function createApp({ platform, views }: AppOptions): RunningApp {
  const disposables = new DisposableGroup();
  const i18n = createI18n(resolveLanguage(null, platform.systemSettings.getLanguageTags()));
  const startup = disposables.addService(new AppStartup(platform));

  disposables.addEffect([startup.state], () => {
    const { phase } = startup.state;
    if (phase.name !== 'ready') return;
    const { services } = phase;
    disposables.addEffect([services.profile.state, services.lifecycle.state], () =>
      updateLanguage(i18n, services),
    );
    disposables.addService(startNotifications(services, i18n));
  });

  return {
    RootComponent: () => <App startup={startup} i18n={i18n} display={platform.display} views={views} />,
    startup,
    dispose: () => disposables.dispose(),
  };
}

function updateLanguage(i18n: I18n, { platform, profile }: AppServices): void {
  const language = resolveLanguage(profile.state.language, platform.systemSettings.getLanguageTags());
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
