import { Device } from './Device';
import type { Host } from './Host';

/** The stand-in peer of `npm run peer`, driven through its terminal. */
export class BabyDevice extends Device {
  constructor(host: Host, name: string) {
    super(host, 'dev/node/runPeer.ts', [
      `--name=${name}`,
      `--state-directory=${host.directory}`,
      '--small-video',
    ]);
  }

  async waitForPort() {
    return Number(await this.process.waitForLine(`Address: ${this.host.address}:`));
  }

  waitForPin() {
    return this.process.waitForLine('PIN: ');
  }

  requestNewPin() {
    const lineCount = this.process.outputLines.length;
    this.process.writeLine('');
    return this.process.waitForLine('PIN: ', lineCount);
  }

  /** Lists each text of the viewer indicator, in order. */
  listViewerTexts() {
    return this.process.outputLines.flatMap((line) => /^Viewers: (.*)/.exec(line)?.[1] ?? []);
  }

  async waitForViewers(expectedText: string) {
    await this.process.waitUntil(
      `viewers "${expectedText}"`,
      () => this.listViewerTexts().at(-1) === expectedText,
    );
  }
}
