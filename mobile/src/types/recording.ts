export const RECORDING_SOURCES = ['phone', 'watch', 'import'] as const;
export const RECORDING_STATUSES = ['pending', 'analysing', 'analysed', 'failed'] as const;
export const CONFIDENCE_LEVELS = ['possible', 'likely', 'veryLikely'] as const;
export const OTHER_SOUNDS = ['frog', 'insect', 'squirrel', 'dog', 'speech', 'machine'] as const;
export const NO_MATCH_REASONS = [...OTHER_SOUNDS, 'tooQuiet', 'tooLoud'] as const;

export type RecordingSource = (typeof RECORDING_SOURCES)[number];
export type RecordingStatus = (typeof RECORDING_STATUSES)[number];

export type TimeRange = { startSec: number; endSec: number };

export type Coordinates = { lat: number; lon: number };

export type ConfidenceLevel = (typeof CONFIDENCE_LEVELS)[number];

/** The non-bird sounds that the app can name. */
export type OtherSound = (typeof OTHER_SOUNDS)[number];

export type NoMatchReason = (typeof NO_MATCH_REASONS)[number];

/** One species in the result of an analysis. */
export type RankedMatch = {
  speciesId: string;
  score: number;
  rank: number;
  confidence: ConfidenceLevel;
  /** Sorted, disjoint intervals in which the species was detected. Never empty. */
  timeRanges: TimeRange[];
  /** Start of the 3 s window with the highest probability. */
  bestStartSec: number;
  /** True when the out-of-season factor was applied to `score`. */
  isUnusual: boolean;
  /** The higher-ranked species for whose sound this match is a rival guess, not a second bird. */
  rivalOfSpeciesId?: string;
};

export type Match = RankedMatch & { id: string; recordingId: string };

export type Recording = {
  id: string;
  createdAt: string;
  durationSec: number;
  /** Relative to the documents directory, whose absolute path changes on an iOS update. */
  filePath: string;
  source: RecordingSource;
  lat?: number;
  lon?: number;
  status: RecordingStatus;
  confirmedSpeciesId?: string;
  note?: string;
  modelVersion?: string;
  matches: Match[];
  hasSpeech?: boolean;
  noMatchReason?: NoMatchReason;
};
