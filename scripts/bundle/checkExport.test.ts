import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { checkExport, MAX_EXPORT_BYTES } from './checkExport';

let directory;

function writeText(fileName, text) {
  writeFileSync(path.join(directory, fileName), text);
}

function writeSourceMap(...sources) {
  writeText('index.hbc.map', JSON.stringify({ sources }));
}

function checkIosExport() {
  return checkExport(directory, directory, 'ios');
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'yardsong-export-'));
  const ios = { bundle: 'index.hbc', assets: [{ path: 'asset1' }, { path: 'asset2' }] };
  writeText('metadata.json', JSON.stringify({ fileMetadata: { ios } }));
  writeText('index.hbc', 'code');
  ['classifier.onnx', 'asset1'].forEach((fileName) => writeText(fileName, 'abc'));
  ['resampler.onnx', 'asset2'].forEach((fileName) => writeText(fileName, 'de'));
  writeSourceMap('/mobile/index.ts', '/node_modules/library/dev/index.js');
});

afterEach(() => rmSync(directory, { recursive: true }));

it('returns the size of the bundle and its assets', () => {
  expect(checkIosExport()).toBe(9);
});

it('rejects a bundle with a file from dev/', () => {
  writeSourceMap('/mobile/index.ts', '/dev/panel.tsx');

  expect(checkIosExport).toThrow('The ios bundle contains /dev/panel.tsx');
});

it('rejects a source map whose paths it cannot interpret', () => {
  writeSourceMap('index.ts', '../dev/panel.tsx');

  expect(checkIosExport).toThrow('does not list /mobile/index.ts');
});

it('rejects a bundle without the current model', () => {
  writeText('classifier.onnx', 'newer');

  expect(checkIosExport).toThrow('does not contain classifier.onnx');
});

it('rejects an export over the size limit', () => {
  truncateSync(path.join(directory, 'index.hbc'), MAX_EXPORT_BYTES);

  expect(checkIosExport).toThrow('the limit is 60.0 MB');
});
