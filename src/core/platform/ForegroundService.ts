import type { Role } from '../models/role';

export interface ForegroundServiceOptions {
  role: Role;
  title: string;
  body: string;
}

/** Keeps timers, sockets and capture running with the screen off. On iOS the audio session does that. */
export interface ForegroundService {
  /** Starts the service, or updates a running one. Starting requires the app to be in the foreground. */
  start(options: ForegroundServiceOptions): Promise<void>;
  stop(): Promise<void>;
}
