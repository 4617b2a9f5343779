import loadSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Logger } from '../../src/core/platform/Logger';
import type { Platform } from '../../src/core/platform/Platform';
import type { PeerConnectionConfiguration } from '../../src/core/platform/WebRtc';
import { FakeSystem } from '../fakes/FakeSystem';
import { createBroadcastHost } from './createBroadcastHost';
import type { DeviceOptions } from './deviceOptions';
import { restoreDevice, saveDevice } from './deviceStorage';
import { BrowserCapture } from './media/BrowserCapture';
import { BrowserWebRtc } from './media/BrowserWebRtc';
import { Speaker } from './media/Speaker';

/** A simulated phone in one browser frame, with real WebRTC. Reloading the frame restarts its app. */
export class BrowserPlatform extends FakeSystem implements Platform {
  readonly capture: BrowserCapture;
  readonly speaker: Speaker;
  readonly webRtc: BrowserWebRtc;
  readonly logger: Logger = {
    logError: (operation, error) => {
      if (this.process.isAlive) console.error(operation, error);
    },
  };

  constructor(options: DeviceOptions) {
    super(createBroadcastHost(options), loadSqlJs, { languageTags: [...navigator.languages], ...options });
    // ICE candidates carry the computer's real addresses, so every IPv4 address must count as local.
    this.localNetwork.prefixLength = 0;
    this.capture = new BrowserCapture(this, options);
    this.speaker = new Speaker(this);
    this.webRtc = new BrowserWebRtc(this, this.speaker, options);

    const storageKey = `device-${options.deviceNumber}`;
    restoreDevice(storageKey, this);
    window.addEventListener('pagehide', () => {
      this.kill();
      saveDevice(storageKey, this);
    });
  }

  readonly createPeerConnection = (configuration: PeerConnectionConfiguration): RTCPeerConnection =>
    this.webRtc.createConnection(configuration);
}
