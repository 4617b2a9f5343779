import type { Host } from './Host';
import type { HostProcess } from './HostProcess';

/** A real core that runs as a process on `host`. */
export class Device {
  process: HostProcess;
  private readonly previousProcesses: HostProcess[] = [];

  constructor(
    readonly host: Host,
    private readonly scriptPath: string,
    private readonly scriptArguments: string[],
  ) {
    this.process = host.startScript(scriptPath, ...scriptArguments);
  }

  /** Starts a new process on the stored state of the stopped one. */
  relaunch() {
    this.previousProcesses.push(this.process);
    this.process = this.host.startScript(this.scriptPath, ...this.scriptArguments);
  }

  listFailures() {
    return [...this.previousProcesses, this.process].flatMap((hostProcess) => hostProcess.listFailures());
  }
}
