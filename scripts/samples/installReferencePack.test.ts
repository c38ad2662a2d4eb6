import { mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../model/test/createTemporaryDirectory';
import { installReferencePack } from './installReferencePack';

const RELEASE_ENV = { APP_VARIANT: 'production' };
const DEFAULT_ROW = {
  file: 'amerob-song.m4a',
  species_id: 'amerob',
  kind: 'song',
  duration_sec: '6.0',
  recordist: 'Recordist',
  license: 'CC0',
  source_url: 'https://example.com/1',
};

/** Each of `overrides` is a row. The content of an audio file is the name of its directory. */
function writePack(directory: string, overrides: Partial<typeof DEFAULT_ROW>[] = [{}]) {
  const rows = overrides.map((override) => ({ ...DEFAULT_ROW, ...override }));
  const lines = [Object.keys(DEFAULT_ROW), ...rows.map(Object.values)];
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'manifest.csv'), lines.join('\n'));
  rows.forEach(({ file }) => writeFileSync(path.join(directory, file), path.basename(directory)));
}

function setUpInstall() {
  const rootDirectory = createTemporaryDirectory();
  const directories = {
    builtDirectory: path.join(rootDirectory, 'built'),
    defaultDirectory: path.join(rootDirectory, 'default'),
    assetDirectory: path.join(rootDirectory, 'assets'),
  };
  const readAsset = (fileName: string) =>
    readFileSync(path.join(directories.assetDirectory, fileName), 'utf8');
  return {
    ...directories,
    chosenDirectory: path.join(rootDirectory, 'chosen'),
    installPack: (env = {}) => installReferencePack(env, directories),
    readAsset,
    readSamples: () => JSON.parse(readAsset('samples.json')),
    loadAssetModule: () =>
      runInNewContext(readAsset('sampleAssets.js'), { module: {}, require: readAsset }),
  };
}

describe('installReferencePack', () => {
  it('writes the manifest as ReferenceSample records', async () => {
    const { defaultDirectory, installPack, readSamples } = setUpInstall();
    writePack(defaultDirectory);

    expect(await installPack()).toBe(1);

    expect(readSamples()).toEqual([
      {
        id: 'amerob-song',
        speciesId: 'amerob',
        kind: 'song',
        filePath: 'amerob-song.m4a',
        durationSec: 6,
        recordist: 'Recordist',
        license: 'CC0',
        sourceUrl: 'https://example.com/1',
      },
    ]);
  });

  it('writes a module that requires each copied file', async () => {
    const { defaultDirectory, installPack, loadAssetModule } = setUpInstall();
    writePack(defaultDirectory);

    await installPack();

    expect(loadAssetModule()).toEqual({ 'amerob-song.m4a': 'default' });
  });

  it('writes an empty index and module without a pack', async () => {
    const { installPack, readSamples, loadAssetModule } = setUpInstall();

    expect(await installPack()).toBe(0);

    expect([readSamples(), loadAssetModule()]).toEqual([[], {}]);
  });

  it('does not rewrite a current file', async () => {
    const { defaultDirectory, assetDirectory, installPack } = setUpInstall();
    const samplePath = path.join(assetDirectory, DEFAULT_ROW.file);
    writePack(defaultDirectory);
    await installPack();
    const expectedInode = statSync(samplePath).ino;

    await installPack();

    expect(statSync(samplePath).ino).toBe(expectedInode);
  });

  it.each([{}, RELEASE_ENV])('replaces the default pack with a built pack for %o', async (env) => {
    const { defaultDirectory, builtDirectory, installPack, readAsset } = setUpInstall();
    writePack(defaultDirectory);
    await installPack();
    writePack(builtDirectory);

    await installPack(env);

    expect(readAsset(DEFAULT_ROW.file)).toBe('built');
  });

  it('prefers REFERENCE_AUDIO_DIRECTORY to a built pack', async () => {
    const { chosenDirectory, builtDirectory, installPack, readAsset } = setUpInstall();
    writePack(builtDirectory);
    writePack(chosenDirectory);

    await installPack({ REFERENCE_AUDIO_DIRECTORY: chosenDirectory });

    expect(readAsset(DEFAULT_ROW.file)).toBe('chosen');
  });

  it('rejects a REFERENCE_AUDIO_DIRECTORY that does not exist', async () => {
    const { chosenDirectory, defaultDirectory, installPack } = setUpInstall();
    writePack(defaultDirectory);

    await expect(installPack({ REFERENCE_AUDIO_DIRECTORY: chosenDirectory })).rejects.toThrow(
      `received ${chosenDirectory}`,
    );
  });

  it('rejects a release build although the default pack is installed', async () => {
    const { defaultDirectory, installPack } = setUpInstall();
    writePack(defaultDirectory);
    await installPack();

    await expect(installPack(RELEASE_ENV)).rejects.toThrow('npm run samples:build');
  });

  it.each([
    [{ recordist: 'O&#039;Name &amp; Co' }, { recordist: "O'Name & Co" }],
    [{ recordist: 'No machine-readable author provided. Mdf assumed.' }, { recordist: 'Mdf' }],
    [{ kind: '' }, { kind: 'unknown' }],
  ])('reads %o as %o', async (row, expectedSample) => {
    const { defaultDirectory, installPack, readSamples } = setUpInstall();
    writePack(defaultDirectory, [row]);

    await installPack();

    expect(readSamples()).toMatchObject([expectedSample]);
  });

  it.each([
    ['an unknown species', [{ species_id: 'dodo' }], /row 2.*species_id/s],
    ['a sample without a recordist', [{ recordist: '' }], /row 2.*recordist/s],
    ['a file name with a quote', [{ file: "robin's.m4a" }], /row 2.*file/s],
    ['colliding file names', [{ file: 'a-b.m4a' }, { file: 'AB.mp3' }], /Android resource name/],
    ['no rows', [], /lists no samples/],
  ])('rejects a manifest with %s', async (_, rows, expectedMessage) => {
    const { defaultDirectory, installPack } = setUpInstall();
    writePack(defaultDirectory, rows);

    await expect(installPack()).rejects.toThrow(expectedMessage);
  });

  it('rejects a pack that lacks a listed file', async () => {
    const { defaultDirectory, installPack } = setUpInstall();
    writePack(defaultDirectory);
    rmSync(path.join(defaultDirectory, DEFAULT_ROW.file));

    await expect(installPack()).rejects.toThrow('lists amerob-song.m4a, which does not exist');
  });
});
