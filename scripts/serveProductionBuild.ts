import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import sirv from 'sirv';
import { spawnExpo } from './spawnExpo';

const HOST = '127.0.0.1';

interface ProductionServer {
  url: string;
  close: () => Promise<void>;
}

/** Exports the dev entry point as a production build, and serves it on a free port. */
export async function serveProductionBuild(exportArguments: string[] = []): Promise<ProductionServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'baby-monitor-web-'));
  const removeBuild = (): Promise<void> => rm(outputDirectory, { recursive: true, force: true });
  // By default Metro uses one of two cores.
  const workerCount = String(availableParallelism());
  const expo = spawnExpo(
    [
      'export',
      '--platform',
      'web',
      '--max-workers',
      workerCount,
      '--output-dir',
      outputDirectory,
      ...exportArguments,
    ],
    ['ignore', 'ignore', 'inherit'],
  );
  await once(expo, 'exit');
  if (expo.exitCode !== 0) {
    await removeBuild();
    throw new Error(`expo export failed with exit code ${String(expo.exitCode)}`);
  }

  const port = await getPort({ host: HOST });
  const server = createServer(sirv(outputDirectory, { etag: true })).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${port}`,
    close: () => {
      server.close().closeAllConnections();
      return removeBuild();
    },
  };
}
