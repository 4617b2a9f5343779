export type PermissionName = 'camera' | 'microphone' | 'localNetwork' | 'notifications';

/**
 * - `undetermined`: a request would show the system's prompt.
 * - `denied`: the user refused; the system settings can grant it.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  /** Never prompts. iOS has no query for `localNetwork`, so there it is always `undetermined`. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts when the system still allows it, and otherwise resolves with the current status. */
  request(name: PermissionName): Promise<PermissionStatus>;
}
