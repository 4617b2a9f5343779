export const CONNECT_TIMEOUT_MS = 3_000;
export const FIRST_FRAME_TIMEOUT_MS = 3_000;
export const HELLO_TIMEOUT_MS = 10_000;
export const PAIRING_TIMEOUT_MS = 20_000;
/** The longest time without an authenticated frame. */
export const IDLE_TIMEOUT_MS = 6_000;
export const HEARTBEAT_INTERVAL_MS = 500;
