export const HABITAT_GROUPS = ['backyard', 'woodland', 'wetland', 'open', 'coastal'] as const;

export type HabitatGroup = (typeof HABITAT_GROUPS)[number];

export type Species = {
  /** The eBird species code. It does not change when a species is renamed. */
  id: string;
  commonName: string;
  scientificName: string;
  /** Earlier common and scientific names, for search. */
  formerNames: string[];
  habitatGroup: HabitatGroup;
  /** Months, 1 to 12, in which the species is present anywhere in the United States. */
  monthsPresent: number[];
  /** Relative to the assets directory. */
  iconPath: string;
  taxonKey: string;
  listenFor: string;
};

export type SampleKind = 'song' | 'call' | 'unknown';

export type ReferenceSample = {
  id: string;
  speciesId: string;
  kind: SampleKind;
  filePath: string;
  durationSec: number;
  recordist: string;
  license: string;
  sourceUrl: string;
};

export type ReferenceLibrary = {
  samples: readonly ReferenceSample[];
  /** Returns a URI that AudioPlayer and AudioDecoder accept. */
  getSampleUri: (sample: ReferenceSample) => Promise<string>;
};
