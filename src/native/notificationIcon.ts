/** The Android drawable that a config plugin adds. */
export const NOTIFICATION_ICON = 'notification_icon';
