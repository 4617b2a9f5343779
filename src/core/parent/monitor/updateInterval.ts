/** How often each monitored camera's status, alarm and alerts are evaluated. */
export const UPDATE_INTERVAL_MS = 250;
