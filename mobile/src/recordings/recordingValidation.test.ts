import { buildMatch, buildRecording } from '../../test/factories';
import { checkRecording, isRecording } from './recordingValidation';

const FULL_MATCH = buildMatch({ rivalOfSpeciesId: 'blujay' });
const FULL_RECORDING = buildRecording({
  lat: 42.4,
  lon: -76.5,
  confirmedSpeciesId: 'norcar',
  note: 'x'.repeat(500),
  noMatchReason: 'frog',
  matches: [FULL_MATCH],
});

it('accepts a recording with every field', () => {
  expect(isRecording(FULL_RECORDING)).toBe(true);
});

it('accepts a recording without its optional fields', () => {
  expect(isRecording(buildRecording({ modelVersion: undefined, hasSpeech: undefined }))).toBe(true);
});

it.each([undefined, null, 'text', {}])('rejects %p', (value) => {
  expect(isRecording(value)).toBe(false);
});

it.each(Object.keys(FULL_RECORDING))('rejects a null %s', (fieldName) => {
  expect(isRecording({ ...FULL_RECORDING, [fieldName]: null })).toBe(false);
});

it.each(Object.keys(FULL_MATCH))('rejects a match with a null %s', (fieldName) => {
  const matches = [{ ...FULL_MATCH, [fieldName]: null }];
  expect(isRecording({ ...FULL_RECORDING, matches })).toBe(false);
});

it.each([
  ['a local time', { createdAt: '2026-05-14T12:00:00' }],
  ['month 13', { createdAt: '2026-13-14T12:00:00.000Z' }],
  ['a duration under 3 s', { durationSec: 2.9 }],
  ['a duration over 30 s', { durationSec: 30.1 }],
  ['the file of another recording', { filePath: buildRecording().filePath }],
  ['an unknown status', { status: 'done' }],
  ['an infinite latitude', { lat: Infinity }],
  ['a null match', { matches: [null] }],
  ['a time range with no end', { matches: [{ ...FULL_MATCH, timeRanges: [{ startSec: 0 }] }] }],
])('rejects %s', (_name, changes) => {
  expect(isRecording({ ...FULL_RECORDING, ...changes })).toBe(false);
});

it('names the invalid field in its error', () => {
  expect(() => checkRecording(buildRecording({ durationSec: NaN }))).toThrow('durationSec');
});
