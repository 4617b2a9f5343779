import { Timer } from './Timer';

/** Rejects when `result` has not settled after `timeoutMs`, so that a lost native call cannot block a queue. */
export function addTimeout<Result>(result: Promise<Result>, timeoutMs: number): Promise<Result> {
  const timer = new Timer();
  const timeout = new Promise<never>((_, reject) => {
    timer.start(timeoutMs, () => reject(new Error(`The call did not settle within timeoutMs ${timeoutMs}`)));
  });
  return Promise.race([result, timeout]).finally(() => timer.cancel());
}
