import { spawnSync } from 'node:child_process';
import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { encodeWav } from '../../mobile/src/audio/wav';
import { ensureTestModel } from '../../model/ensureModel';
import { ROOT_DIRECTORY } from '../../model/paths';
import { createTemporaryDirectory } from '../../model/test/createTemporaryDirectory';
import { getStarterClipPath, renderAudio } from '../../model/test/signals';
import { runEvaluateCommand } from './evaluateCommand';
import { runIdentifyCommand } from './identifyCommand';

let callerDirectory;
let outputLines;

function runIdentify(commandLine) {
  return runIdentifyCommand(commandLine.split(' '), ensureTestModel);
}

function runEvaluate(commandLine, manifestRows) {
  const header = 'file,condition,species_id,month,latitude,longitude';
  writeFileSync(path.join(callerDirectory, 'manifest.csv'), [header, ...manifestRows].join('\n'));
  return runEvaluateCommand(commandLine.split(' '), ensureTestModel);
}

function parseOutput() {
  return outputLines.map((line) => JSON.parse(line));
}

beforeEach(() => {
  callerDirectory = createTemporaryDirectory();
  copyFileSync(
    getStarterClipPath('common-yellowthroat.mp3'),
    path.join(callerDirectory, 'bird.mp3'),
  );
  writeFileSync(path.join(callerDirectory, 'silence.wav'), encodeWav(renderAudio(3, [])));
  writeFileSync(path.join(callerDirectory, 'corrupt.m4a'), 'This is not audio');
  vi.stubEnv('INIT_CWD', callerDirectory);
  outputLines = [];
  vi.spyOn(console, 'log').mockImplementation((line) => outputLines.push(line));
});

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe('identify', () => {
  it("prints one JSON line for each file in the caller's directory", async () => {
    await runIdentify('--json bird.mp3 silence.wav');
    expect(parseOutput()).toEqual([
      {
        file: 'bird.mp3',
        matches: expect.arrayContaining([
          { speciesId: 'comyel', score: expect.any(Number), rank: 1 },
        ]),
      },
      { file: 'silence.wav', matches: [] },
    ]);
  });

  it('prints the names of a match', async () => {
    await runIdentify('bird.mp3');
    expect(outputLines[0]).toContain('Common Yellowthroat (Geothlypis trichas)');
  });

  it('says when there is no confident match', async () => {
    await runIdentify('silence.wav');
    expect(outputLines).toEqual(['silence.wav: No confident match (tooQuiet)']);
  });

  it('multiplies the score of an absent species by 0.3', async () => {
    await runIdentify('--json bird.mp3');
    await runIdentify('--json --lat 47 --lon -94 --month 1 bird.mp3');
    const [plainScore, winterScore] = parseOutput().map(({ matches }) => matches[0].score);
    expect(winterScore).toBeCloseTo(0.3 * plainScore);
  });

  it.each(['corrupt.m4a', 'missing.wav'])('reports %s and continues', async (file) => {
    await expect(runIdentify(`--json ${file} silence.wav`)).rejects.toThrow('1 of 2 files');
    expect(parseOutput()).toEqual([
      { file, error: expect.stringContaining('Cannot decode') },
      { file: 'silence.wav', matches: [] },
    ]);
  });

  it.each([
    ['--month 13', 'month must be an integer from 1 to 12, received "13"'],
    ['--lat 91 --lon 0 --month 5', 'latitude must be a number from -90 to 90'],
    ['--lat 41 --month 5', 'latitude and longitude must be given together'],
    ['--lat 41 --lon -83', '--lat and --lon require --month'],
  ])('rejects %s', async (options, expectedMessage) => {
    await expect(runIdentify(`${options} bird.mp3`)).rejects.toThrow(expectedMessage);
  });
});

describe('evaluate', () => {
  it('prints the metrics of each condition as JSON', async () => {
    await runEvaluate('--json .', [
      'bird.mp3,clean,comyel',
      'bird.mp3,clean,amerob',
      'silence.wav,non_bird,',
    ]);
    expect(parseOutput()).toEqual([
      {
        clean: { count: 2, top1: 0.5, top5: 0.5, confidentCorrect: 0.5, confidentWrong: 0.5 },
        non_bird: { count: 1, top1: 0, top5: 0, confidentCorrect: 0, confidentWrong: 0 },
      },
    ]);
  });

  it('stops at a corrupt clip and names it', async () => {
    await expect(runEvaluate('--json .', ['corrupt.m4a,clean,comyel'])).rejects.toThrow(
      'corrupt.m4a',
    );
  });
});

describe('a command that fails', () => {
  it.each([
    ['scripts/identify.ts --month 0 bird.mp3', /^month must be .*\n$/],
    ['scripts/identify.ts --verbose bird.mp3', /^error: unknown option '--verbose'\n$/],
    ['scripts/evaluate.ts', /^error: missing required argument 'directory'\n$/],
  ])('exits with 1 and one line: %s', (commandLine, expectedMessage) => {
    const args = ['--import', 'tsx', ...commandLine.split(' ')];
    const result = spawnSync(process.execPath, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(expectedMessage) });
  });
});
