import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { PROJECT_DIRECTORY } from './expoCli';

describe.each(readdirSync(path.join(PROJECT_DIRECTORY, 'patches')))('%s', (fileName) => {
  test('is applied to the installed package', () => {
    // A patch is reversible only when every one of its hunks is present.
    const { status, stderr } = spawnSync('git', ['apply', '--reverse', '--check', `patches/${fileName}`], {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    });

    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  });

  test('names the exact version that package.json pins', () => {
    const expectedFileNames = Object.entries(packageJson.dependencies).map(
      ([packageName, version]) => `${packageName.replace('/', '+')}+${version}.patch`,
    );

    expect(expectedFileNames).toContain(fileName);
  });
});
