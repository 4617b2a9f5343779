import { serveProductionBuild } from '../../../scripts/serveProductionBuild';

/** Builds and serves the app once for all tests, unless `APP_URL` names a running server. */
export default async function serveApp() {
  if (process.env.APP_URL) return;
  const server = await serveProductionBuild(['--no-minify']);
  process.env.APP_URL = server.url;
  return server.close;
}
