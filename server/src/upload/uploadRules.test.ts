import { describe, expect, it } from 'vitest';

import { buildWav, TONE_M4A } from '../../test/audioFixtures';
import { buildFields } from '../../test/uploads';
import { parseUpload } from './uploadRules';

function buildParts(overrides = {}) {
  const values = { ...buildFields(), archiveConsent: 'false', audio: TONE_M4A, ...overrides };
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

function formatAnalysis(match) {
  return JSON.stringify({
    modelVersion: '1',
    matches: [{ speciesId: 'norcar', score: 1, ...match }],
  });
}

describe('parseUpload', () => {
  it.each(['id', 'installId', 'archiveConsent', 'recordedAt', 'audio'])('requires %s', (name) => {
    expect(() => parseUpload(buildParts({ [name]: undefined }))).toThrow(`${name} is required`);
  });

  it.each([
    [{ id: '../1' }, 'id must be a UUID'],
    [{ archiveConsent: 'yes' }, 'archiveConsent must be true or false'],
    [{ recordedAt: '2026-02-30T10:00:00Z' }, 'recordedAt must be an ISO 8601 time'],
    [{ recordedAt: '0000-01-01T10:00:00Z' }, 'recordedAt must be in the years 1900 to 2099'],
    [{ contributorName: 'x'.repeat(41) }, 'contributorName must be text of at most 40'],
    [{ contributorName: 'a\0b' }, 'contributorName must not contain NUL'],
    [{ confirmedSpeciesId: 'constructor' }, 'confirmedSpeciesId must be a species id'],
    [{ lat: '90.1', lon: '0' }, 'lat must be a number from -90 to 90'],
    [{ lat: '0', lon: '0x10' }, 'lon must be a number from -180 to 180'],
    [{ lat: '42' }, 'lat and lon must be sent together'],
    [{ analysis: '{' }, 'analysis must be valid JSON'],
    [{ analysis: '[]' }, 'analysis must be a JSON object'],
    [
      { analysis: formatAnalysis({ score: 2 }) },
      'analysis.matches.0.score must be a number from 0',
    ],
    [{ analysis: formatAnalysis({ speciesId: '\0' }) }, 'speciesId must be 1 to 200 printable'],
    [
      { analysis: formatAnalysis({ timeRanges: [{ startSec: 2, endSec: 1 }] }) },
      'startSec <= endSec',
    ],
    [{ audio: 'text' }, 'audio is required and must be a file'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(() => parseUpload(buildParts(overrides))).toThrow(expectedMessage);
  });

  it('refuses a field that is sent twice', () => {
    expect(() => parseUpload([...buildParts(), ['archiveConsent', 'true']])).toThrow(
      'archiveConsent must be sent once',
    );
  });

  it('refuses audio longer than 300 s', () => {
    const audio = buildWav();
    const sampleRateOffset = 24;
    audio.writeUint32LE(10, sampleRateOffset);

    expect(() => parseUpload(buildParts({ audio }))).toThrow('audio duration must be between');
  });

  it('accepts an analysis without hasSpeech, ranks or times', () => {
    expect(parseUpload(buildParts({ analysis: formatAnalysis({}) })).fields.analysis).toEqual({
      modelVersion: '1',
      matches: [{ speciesId: 'norcar', score: 1, timeRanges: [] }],
    });
  });

  it('treats an empty optional field as absent', () => {
    const { fields } = parseUpload(buildParts({ lat: '', lon: '' }));

    expect(fields.lat).toBeUndefined();
  });

  it('ignores an unknown field', () => {
    expect(parseUpload(buildParts({ weather: 'rain' })).fields).not.toHaveProperty('weather');
  });

  it('converts recordedAt to UTC', () => {
    const { fields } = parseUpload(buildParts({ recordedAt: '2026-05-04T06:30:00-04:00' }));

    expect(fields.recordedAt).toBe('2026-05-04T10:30:00.000Z');
  });
});
