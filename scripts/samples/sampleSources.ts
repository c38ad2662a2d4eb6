import { decodeHTMLStrict } from 'entities';
import path from 'node:path';
import { z } from 'zod';

import { ROOT_DIRECTORY } from '../../model/paths';
import { findSpecies } from '../../mobile/src/species/catalog';
import { readCsv } from '../lib/readCsv';

export const SOURCE_LIST_PATH = path.join(ROOT_DIRECTORY, 'data/reference_sources.csv');

const COMMONS_PAGE_PREFIX = '/wiki/File:';
const COMMONS_FILE_PREFIX = '/wiki/Special:FilePath/';
const COMMONS_ASSUMED_AUTHOR_PATTERN = /^No machine-readable author provided\. (.+) assumed.*/;

/** The archives export names as HTML, and Wikimedia Commons wraps some in a sentence. */
function normaliseRecordist(text: string): string {
  return decodeHTMLStrict(text).replace(COMMONS_ASSUMED_AUTHOR_PATTERN, '$1');
}

export const sampleSourceSchema = z.object({
  species_id: z.string().refine(findSpecies, 'Invalid input: expected an id in data/species.csv'),
  kind: z.preprocess((kind) => kind || 'unknown', z.enum(['song', 'call', 'unknown'])),
  recordist: z.string().trim().min(1).transform(normaliseRecordist),
  license: z.string().trim().min(1),
  source_url: z.url({ protocol: /^https?$/ }),
});

export type SampleSource = z.infer<typeof sampleSourceSchema>;

export function readSampleSources(filePath: string = SOURCE_LIST_PATH): SampleSource[] {
  return readCsv(filePath, sampleSourceSchema);
}

/** Maps a recording's page on xeno-canto or Wikimedia Commons to its audio file. */
export function getDownloadUrl(pageUrl: string): string {
  return pageUrl.includes(COMMONS_PAGE_PREFIX)
    ? pageUrl.replace(COMMONS_PAGE_PREFIX, COMMONS_FILE_PREFIX)
    : `${pageUrl}/download`;
}
