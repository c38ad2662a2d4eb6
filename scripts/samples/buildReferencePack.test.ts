import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { ensureTestModel } from '../../model/ensureModel';
import { createTemporaryDirectory } from '../../model/test/createTemporaryDirectory';
import type { Classifier } from '../../mobile/src/analysis/classifier';
import { rankMatches } from '../../mobile/src/analysis/rankMatches';
import { encodeWav } from '../../mobile/src/audio/wav';
import { getStarterClipPath, loadSignal, renderAudio } from '../../model/test/signals';
import { createNodeClassifier } from '../lib/nodeClassifier';
import { buildReferencePack } from './buildReferencePack';
import { createDownloader } from './downloader';
import { readPackManifest } from './packManifest';
import type { SampleSource } from './sampleSources';
import { startArchiveServer } from './test/startArchiveServer';

let classifier: Classifier;
let responseBodies: Record<string, Uint8Array | string>;

/** Returns a WAV file of 24 s that is silent until `fileName` starts at 15 s. */
async function buildDelayedClip(fileName: string) {
  const bird = await loadSignal(getStarterClipPath(fileName), { startSec: 15 });
  return encodeWav(renderAudio(24, [bird]));
}

beforeAll(async () => {
  classifier = createNodeClassifier(await ensureTestModel());
  responseBodies = {
    '/yellowthroat/download': await buildDelayedClip('common-yellowthroat.mp3'),
    '/meadowlark/download': readFileSync(getStarterClipPath('western-meadowlark.mp3')),
    '/wiki/Special:FilePath/Lark.wav': await buildDelayedClip('western-meadowlark.mp3'),
    '/html/download': '<html>Sign in</html>',
  };
});

async function setUpBuild() {
  const { url, requestPaths } = await startArchiveServer((request, response) => {
    const body = responseBodies[request.url ?? ''];
    response.writeHead(body ? 200 : 404).end(body);
  });
  const outputDirectory = createTemporaryDirectory();
  const progressLines: string[] = [];

  /** `pagePaths` maps each species id to the path of its source's page. */
  function buildPack(pagePaths: Record<string, string>) {
    const sources = Object.entries(pagePaths).map(([speciesId, pagePath]): SampleSource => ({
      species_id: speciesId,
      kind: 'unknown',
      recordist: 'Recordist, Jr.',
      license: 'MIT',
      source_url: url + pagePath,
    }));
    return buildReferencePack(sources, {
      outputDirectory,
      classifier,
      downloadFile: createDownloader({ intervalMs: 0 }),
      reportProgress: (line) => progressLines.push(line),
    });
  }

  function getFirstSamplePath() {
    return path.join(outputDirectory, readPackManifest(outputDirectory)[0].file);
  }

  return { url, requestPaths, outputDirectory, progressLines, buildPack, getFirstSamplePath };
}

describe('buildReferencePack', () => {
  it('encodes the part of a long recording in which the species sings', async () => {
    const { buildPack, getFirstSamplePath } = await setUpBuild();

    await buildPack({ comyel: '/yellowthroat' });

    expect(rankMatches(await classifier.analyse(getFirstSamplePath()))[0].speciesId).toBe('comyel');
  });

  it('writes the kind, credit and duration of a sample to the manifest', async () => {
    const { buildPack, outputDirectory, url } = await setUpBuild();

    await buildPack({ comyel: '/yellowthroat' });

    expect(readPackManifest(outputDirectory)).toMatchObject([
      {
        kind: 'unknown',
        recordist: 'Recordist, Jr.',
        license: 'MIT',
        source_url: `${url}/yellowthroat`,
        duration_sec: 6,
      },
    ]);
  });

  it('encodes a sample of 6 s in under 26 kB', async () => {
    const { buildPack, getFirstSamplePath } = await setUpBuild();

    await buildPack({ comyel: '/yellowthroat' });

    expect(statSync(getFirstSamplePath()).size).toBeLessThan(26_000);
  });

  it.each([
    ['/withdrawn', 'HTTP 404'],
    ['/html', 'Cannot decode'],
    ['/meadowlark', 'No window has a probability'],
  ])('reports the failure of %s and continues', async (pagePath, expectedReason) => {
    const { buildPack, progressLines } = await setUpBuild();

    await buildPack({ comloo: pagePath, wesmea: '/meadowlark' });

    expect(progressLines).toEqual([
      expect.stringContaining(expectedReason),
      '[2/2] wesmea unknown',
    ]);
  });

  it('downloads only the missing samples when it resumes', async () => {
    const { buildPack, requestPaths } = await setUpBuild();
    await buildPack({ wesmea: '/meadowlark' });

    await buildPack({ wesmea: '/meadowlark', comyel: '/yellowthroat' });

    expect(requestPaths).toEqual(['/meadowlark/download', '/yellowthroat/download']);
  });

  it('downloads a sample again when its source is replaced', async () => {
    const { buildPack, requestPaths } = await setUpBuild();
    await buildPack({ wesmea: '/meadowlark' });

    await buildPack({ wesmea: '/wiki/File:Lark.wav' });

    expect(requestPaths).toEqual(['/meadowlark/download', '/wiki/Special:FilePath/Lark.wav']);
  });

  it('rejects and leaves no file when every source fails', async () => {
    const { buildPack, outputDirectory } = await setUpBuild();

    await expect(buildPack({ comloo: '/html' })).rejects.toThrow('Built 0 of 1 samples');

    expect(readdirSync(outputDirectory)).toEqual([]);
  });
});
