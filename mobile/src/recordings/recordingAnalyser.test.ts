import { storeRecording, storeSettings } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';

const ITHACA = { lat: 42.4, lon: -76.5 };

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function analyseStoredRecording(overrides = {}) {
  const { id } = storeRecording(services.disk, overrides);
  const { recordingAnalyser, recordingRepository } = await launchRuntime(services);
  await recordingAnalyser.analyseRecording(id);
  return recordingRepository.getRecording(id);
}

describe('status', () => {
  it.each(['pending', 'analysing'])('resumes a recording left %s at launch', async (status) => {
    const { id } = storeRecording(services.disk, { status, matches: [] });
    const { recordingRepository } = await launchRuntime(services);
    expect(recordingRepository.getRecording(id).status).toBe('analysed');
  });

  it.each(['failed', 'analysed'])('moves from %s through analysing to analysed', async (status) => {
    const { id } = storeRecording(services.disk, { status });
    const { recordingAnalyser, recordingRepository } = await launchRuntime(services);
    const statuses = [];
    recordingRepository.subscribe(() => statuses.push(recordingRepository.getRecording(id).status));
    await recordingAnalyser.analyseRecording(id);
    expect(statuses).toEqual(['analysing', 'analysed']);
  });

  it('becomes failed when the result cannot be stored', async () => {
    const { id } = storeRecording(services.disk);
    const { recordingAnalyser, recordingRepository } = await launchRuntime(services);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await recordingAnalyser.analyseRecording(id);
    expect(recordingRepository.getRecording(id).status).toBe('failed');
  });
});

describe('re-analysis', () => {
  it('replaces the matches', async () => {
    services.classifier.species = { blujay: 0.8 };
    expect((await analyseStoredRecording()).matches).toMatchObject([
      { speciesId: 'blujay', rank: 1 },
    ]);
  });

  it('keeps the confirmation', async () => {
    const recording = await analyseStoredRecording({ confirmedSpeciesId: 'carwre' });
    expect(recording.confirmedSpeciesId).toBe('carwre');
  });

  it('keeps the old matches when it fails', async () => {
    jest.spyOn(services.classifier, 'analyse').mockRejectedValue(new Error('Corrupt file'));
    expect(await analyseStoredRecording()).toMatchObject({
      status: 'failed',
      matches: [{ speciesId: 'norcar' }],
    });
  });
});

describe('location ranking', () => {
  const JANUARY = { ...ITHACA, createdAt: '2026-01-15T12:00:00.000Z' };

  beforeEach(() => {
    storeSettings(services.disk, { useLocation: true });
    services.locationPermission.status = 'granted';
    services.classifier.species = { woothr: 0.9 };
  });

  it('lists a strong out-of-season match as unusual, at 0.3 of its score', async () => {
    const { matches } = await analyseStoredRecording(JANUARY);
    expect(matches).toMatchObject([{ isUnusual: true, score: expect.closeTo(0.27) }]);
  });

  it('uses the month of recording, not the month of analysis', async () => {
    jest.useFakeTimers({ now: new Date('2026-12-15') });
    const { matches } = await analyseStoredRecording({
      ...ITHACA,
      createdAt: '2026-05-15T12:00:00.000Z',
    });
    expect(matches).toMatchObject([{ isUnusual: false }]);
  });

  it('ignores the season after the permission is revoked', async () => {
    services.locationPermission.status = 'denied';
    expect((await analyseStoredRecording(JANUARY)).matches).toMatchObject([{ isUnusual: false }]);
  });

  it('does not prompt after the permission is revoked', async () => {
    services.locationPermission.status = 'undetermined';
    await analyseStoredRecording(JANUARY);
    expect(services.locationPermission.requestCount).toBe(0);
  });
});
