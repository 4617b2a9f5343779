import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** A process in a network namespace, with everything that it has printed. */
export class HostProcess {
  readonly outputLines: string[] = [];
  readonly errorLines: string[] = [];
  private readonly child: ChildProcessWithoutNullStreams;
  private hasExited = false;

  constructor(
    namespace: string,
    private readonly command: string[],
  ) {
    this.child = spawn('ip', ['netns', 'exec', namespace, ...command]);
    createInterface(this.child.stdout).on('line', (line) => this.outputLines.push(line));
    createInterface(this.child.stderr).on('line', (line) => this.errorLines.push(line));
    this.child.on('close', () => (this.hasExited = true));
  }

  writeLine(line: string) {
    this.child.stdin.write(`${line}\n`);
  }

  sendSignal(signal: NodeJS.Signals) {
    this.child.kill(signal);
  }

  /** Resolves with the exit code, which is null when `signal` ended the process. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    this.sendSignal(signal);
    if (!this.hasExited) await once(this.child, 'close');
    return this.child.exitCode;
  }

  /** Resolves with the first truthy result of `getResult`. Rejects at a timeout, or when the process exits. */
  async waitUntil<Result>(description: string, getResult: () => Result | undefined) {
    const deadlineAtMs = performance.now() + WAIT_TIMEOUT_MS;
    for (;;) {
      const result = getResult();
      if (result) return result;
      if (this.hasExited || performance.now() > deadlineAtMs) throw this.createWaitError(description);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Resolves with the rest of the first output line, from `startIndex` on, that starts with `prefix`. */
  async waitForLine(prefix: string, startIndex = 0) {
    const matchingLine = await this.waitUntil(`the line "${prefix}"`, () =>
      this.outputLines.slice(startIndex).find((line) => line.startsWith(prefix)),
    );
    return matchingLine.slice(prefix.length);
  }

  /** Lists the error output, and the signal of a crash. */
  listFailures() {
    const { signalCode, killed } = this.child;
    return signalCode && !killed ? [...this.errorLines, `crashed with ${signalCode}`] : this.errorLines;
  }

  private createWaitError(description: string) {
    const { exitCode, signalCode } = this.child;
    const cause = this.hasExited ? `exited with ${String(signalCode ?? exitCode)}` : 'timed out';
    const summary = `${this.command.join(' ')}: ${cause} while waiting for ${description}. Output:`;
    return new Error([summary, ...this.outputLines, ...this.errorLines].join('\n'));
  }
}
