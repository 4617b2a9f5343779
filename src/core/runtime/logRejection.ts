import type { Logger } from '../platform/Logger';

/** Logs the failure of an `operation` whose result no caller waits for. */
export function logRejection(logger: Logger, operation: string, result: Promise<unknown>): void {
  result.catch((error: unknown) => logger.logError(operation, error));
}
