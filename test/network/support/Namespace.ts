import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { HostProcess } from './HostProcess';

/** A Linux network namespace and its processes. */
export class Namespace {
  readonly name = randomUUID();
  private readonly processes: HostProcess[] = [];

  constructor() {
    if (!process.env.NETWORK_TESTS_ISOLATED) throw new Error('start these tests with "npm run test:network"');
    execFileSync('ip', ['netns', 'add', this.name]);
    this.runIp('link set lo up');
  }

  runCommand(...command: string[]) {
    return execFileSync('ip', ['netns', 'exec', this.name, ...command], { encoding: 'utf8' });
  }

  runIp(...commands: string[]) {
    execFileSync('ip', ['-netns', this.name, '-batch', '-'], { input: commands.join('\n') });
  }

  runNft(...commands: string[]) {
    return this.runCommand('nft', commands.join('; '));
  }

  /** `counter` is the family, table and name of an nftables counter. */
  readPacketCount(counter: string) {
    return Number(/packets (\d+)/.exec(this.runNft(`list counter ${counter}`))?.[1]);
  }

  startProcess(...command: string[]) {
    const hostProcess = new HostProcess(this.name, command);
    this.processes.push(hostProcess);
    return hostProcess;
  }

  /** `scriptPath` is a TypeScript file, relative to the repository root. */
  startScript(scriptPath: string, ...scriptArguments: string[]) {
    return this.startProcess(process.execPath, '--require', 'tsx/cjs', scriptPath, ...scriptArguments);
  }

  async dispose() {
    await Promise.all(this.processes.map((hostProcess) => hostProcess.stop()));
    execFileSync('ip', ['netns', 'delete', this.name]);
  }
}
