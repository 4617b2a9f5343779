import { registerRootComponent } from 'expo';
import { AppStartup } from '../src/core/app/AppStartup';
import { createApp } from '../src/createApp';
import { BrowserPlatform } from './browser/BrowserPlatform';
import { DeviceHandle } from './browser/DeviceHandle';
import { type DeviceOptions, parseDeviceOptions } from './browser/deviceOptions';
import { createBrowserViews } from './browser/views/createBrowserViews';
import { exposeDisplayedQrCode } from './browser/views/qrCodeCamera';
import { Workbench } from './browser/workbench/Workbench';

function startDevice(options: DeviceOptions): DeviceHandle {
  const platform = new BrowserPlatform(options);
  if (!options.hasUi) return new DeviceHandle(platform, new AppStartup(platform));

  const { RootComponent, startup } = createApp({ platform, views: createBrowserViews(options) });
  registerRootComponent(RootComponent);
  exposeDisplayedQrCode(options.networkName);
  return new DeviceHandle(platform, startup);
}

// The page at "/" frames the devices, and each frame loads this bundle again with its options in the URL.
const deviceOptions = parseDeviceOptions(window.location.search);
if (deviceOptions) window.device = startDevice(deviceOptions);
else registerRootComponent(Workbench);
