import { buildRecording } from '../../test/factories';
import { buildLifeList } from './lifeList';

it('omits a match that is not confirmed', () => {
  expect(buildLifeList([buildRecording()]).size).toBe(0);
});

it('maps a species to its earliest confirmed recording', () => {
  const recordings = ['2026-05-02T00:00:00Z', '2025-04-01T00:00:00Z', '2026-01-01T00:00:00Z'].map(
    (createdAt) => buildRecording({ createdAt, confirmedSpeciesId: 'blujay' }),
  );
  expect([...buildLifeList(recordings)]).toEqual([['blujay', '2025-04-01T00:00:00Z']]);
});
