import { stringify } from 'csv-stringify/sync';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { writeFileAtomically } from '../../model/writeFileAtomically';
import { readCsv } from '../lib/readCsv';
import { sampleSourceSchema } from './sampleSources';

/** A finished pack is a directory of audio files with this manifest. */
export const MANIFEST_FILE_NAME = 'manifest.csv';

const manifestRowSchema = sampleSourceSchema.extend({
  file: z.string().regex(/^[\w-]+\.(m4a|mp3|wav)$/),
  duration_sec: z.coerce.number().positive(),
});

export type ManifestRow = z.infer<typeof manifestRowSchema>;

/** Metro names an Android resource after its file, in lower case, without hyphens or extension. */
function assertUniqueResourceNames(rows: ManifestRow[], manifestPath: string): void {
  const fileNames = new Map<string, string>();
  for (const { file } of rows) {
    const resourceName = path.parse(file).name.toLowerCase().replaceAll('-', '');
    if (fileNames.has(resourceName)) {
      throw new Error(
        `${manifestPath}: ${fileNames.get(resourceName)} and ${file} have the same Android ` +
          `resource name, ${resourceName}`,
      );
    }
    fileNames.set(resourceName, file);
  }
}

export function hasPackManifest(packDirectory: string): boolean {
  return existsSync(path.join(packDirectory, MANIFEST_FILE_NAME));
}

export function readPackManifest(packDirectory: string): ManifestRow[] {
  const manifestPath = path.join(packDirectory, MANIFEST_FILE_NAME);
  const rows = readCsv(manifestPath, manifestRowSchema);
  if (rows.length === 0) {
    throw new Error(`${manifestPath} lists no samples`);
  }
  const missingRow = rows.find(({ file }) => !existsSync(path.join(packDirectory, file)));
  if (missingRow) {
    throw new Error(`${manifestPath} lists ${missingRow.file}, which does not exist`);
  }
  assertUniqueResourceNames(rows, manifestPath);
  return rows;
}

export function writePackManifest(packDirectory: string, rows: ManifestRow[]): Promise<void> {
  const manifestPath = path.join(packDirectory, MANIFEST_FILE_NAME);
  return writeFileAtomically(manifestPath, stringify(rows, { header: true }));
}
