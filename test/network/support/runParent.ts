// The real Parent core in Node. Usage: runParent.ts <state directory> <name> <free|premium>
// It reads the commands "pair <PIN>" and "watch" from standard input.
import { createInterface } from 'node:readline';
import { subscribe } from 'valtio/vanilla';
import type { FakeSystem } from '../../../dev/fakes/FakeSystem';
import { createNodePlatform } from '../../../dev/node/createNodePlatform';
import { startRole } from '../../../dev/node/startRole';
import { createAppServices } from '../../../src/core/app/createAppServices';
import type { ParentServices } from '../../../src/core/parent/createParentServices';
import type { ParentReport } from './ParentReport';

async function runParent([stateDirectory = '', name = '', plan]: string[]) {
  const platform = createNodePlatform(stateDirectory);
  platform.fakes.premiumStore.isOwned = plan === 'premium';
  const phase = await startRole(await createAppServices(platform), 'parent', name);
  if (phase.name !== 'parent') throw new Error(`role phase is ${phase.name}, expected parent`);
  printReports(phase.services, platform.fakes);
  for await (const line of createInterface(process.stdin)) await runCommand(phase.services, line);
}

function printReports({ monitoring, cameras, discovery }: ParentServices, fakes: FakeSystem) {
  let previousLine = '';
  function printReport() {
    const [monitor] = monitoring.state.monitors;
    const line = JSON.stringify({
      status: monitor?.link.status,
      videoStatus: monitor?.video.status,
      isAlarmPlaying: fakes.audioSession.isAlarmPlaying,
      pairedCameraCount: cameras.state.devices.length,
      discoveredDevices: discovery.state.devices,
    } satisfies ParentReport);
    if (line !== previousLine) console.log(line);
    previousLine = line;
  }
  for (const { state } of [monitoring, cameras, discovery]) subscribe(state, printReport);
  fakes.process.events.on('mediaChange', printReport);
  printReport();
}

async function runCommand({ pairing, cameras, liveView }: ParentServices, line: string) {
  const [command, pin = ''] = line.split(' ');
  const [camera] = cameras.state.devices;
  if (command === 'pair') {
    const result = await pairing.pairWithPin(pin);
    if (result.status !== 'paired') throw new Error(`pairing failed with ${JSON.stringify(result)}`);
  } else if (command === 'watch' && camera) {
    liveView.setScreens({ isGridOpen: false, singleCameraId: camera.id, isCovered: false });
  } else {
    throw new Error(`cannot run command "${line}"`);
  }
}

runParent(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
