import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { subscribeKey } from 'valtio/vanilla/utils';
import { createAppServices } from '../../src/core/app/createAppServices';
import type { PairingService } from '../../src/core/baby/pairing/PairingService';
import { createNodePlatform } from './createNodePlatform';
import { printBabyState } from './printBabyState';
import { startRole } from './startRole';

const SMALL_VIDEO_FORMATS = [{ width: 320, height: 180, maxFrameRate: 10 }];
/** The time for `bye` and the mDNS goodbye to be sent. */
const EXIT_DELAY_MS = 300;

const OPTIONS = {
  name: { type: 'string', default: 'Test camera' },
  'state-directory': { type: 'string', default: join(__dirname, '.state') },
  'small-video': { type: 'boolean', default: false },
} as const;

async function runPeer(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const cameraFormats = values['small-video'] ? SMALL_VIDEO_FORMATS : undefined;
  const app = await createAppServices(createNodePlatform(values['state-directory'], cameraFormats));
  const phase = await startRole(app, 'baby', values.name);
  if (phase.name !== 'baby') throw new Error(`role phase is ${phase.name}, expected baby`);

  offerPins(phase.services.pairing);
  console.log(`${app.profile.state.name} is a Baby Device. Press Enter for a new PIN, or Ctrl-C to stop.`);
  const unsubscribes = printBabyState(phase.services);
  exitOnSignal(() => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    app.dispose();
  });
}

/** A PIN that was locked by wrong guesses is replaced on request only, which keeps the limit on guesses. */
function offerPins(pairing: PairingService): void {
  pairing.openOffer();
  process.stdin.on('data', () => pairing.openOffer());
  subscribeKey(pairing.state, 'offer', ({ status }) => {
    if (status === 'expired') pairing.openOffer();
  });
}

function exitOnSignal(stopServices: () => void): void {
  let isExiting = false;
  function exitProcess(): void {
    // Ctrl-C arrives twice: from the terminal and from npm.
    if (isExiting) return;
    isExiting = true;
    stopServices();
    // @roamhq/wrtc crashes when the process ends without process.exit.
    setTimeout(() => process.exit(0), EXIT_DELAY_MS);
  }
  process.on('SIGINT', exitProcess);
  process.on('SIGTERM', exitProcess);
}

runPeer().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
