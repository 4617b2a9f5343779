import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, filter = '.'] = process.argv.slice(2);

if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <output directory> [filter, such as "grid|night"]');
  process.exit(1);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname, '--grep', filter],
  { env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) }, stdio: 'inherit' },
);
process.exit(status ?? 1);
