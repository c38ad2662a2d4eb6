export const SAMPLE_RATE_HZ = 22_050;
export const MIN_RECORDING_SEC = 3;
export const MAX_RECORDING_SEC = 30;
export const MAX_REFERENCE_SAMPLE_SEC = 6;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CONTRIBUTOR_NAME_LENGTH = 40;
export const LOW_STORAGE_BYTES = 200_000_000;
