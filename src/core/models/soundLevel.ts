export const SOUND_LEVEL_INTERVAL_MS = 250;

/** The level of digital silence, which no working microphone produces. */
export const SILENCE_LEVEL_DB = -120;
