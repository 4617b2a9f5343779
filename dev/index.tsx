import { registerRootComponent } from 'expo';
import { BrowserPlatform } from './browser/BrowserPlatform';
import { parseDeviceOptions } from './browser/deviceOptions';
import { getFrameAgeMs } from './browser/media/captureTimestamp';
import { Workbench } from './browser/workbench/Workbench';

const options = parseDeviceOptions(window.location.search);
if (options) window.device = { platform: new BrowserPlatform(options), getFrameAgeMs };
else registerRootComponent(Workbench);
