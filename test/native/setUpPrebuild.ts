import { randomUUID } from 'node:crypto';
import { cp, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { type PhonePlatform, PROJECT_DIRECTORY, runExpoCli } from './expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src/i18n/system'];

/** Registers Jest hooks that generate and delete the native project of `platform`, and returns its directory. */
export function setUpPrebuild(platform: PhonePlatform): string {
  const temporaryDirectory = path.join(os.tmpdir(), `baby-monitor-prebuild-${randomUUID()}`);

  beforeAll(async () => {
    for (const input of PREBUILD_INPUTS) {
      await cp(path.join(PROJECT_DIRECTORY, input), path.join(temporaryDirectory, input), {
        recursive: true,
      });
    }
    await symlink(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(temporaryDirectory, 'node_modules'),
    );
    await runExpoCli('cli', ['prebuild', '--platform', platform, '--no-install'], temporaryDirectory);
  });
  afterAll(() => rm(temporaryDirectory, { recursive: true, force: true }));

  return path.join(temporaryDirectory, platform);
}
