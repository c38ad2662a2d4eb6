import { beforeAll, describe, expect, it, vi } from 'vitest';

import { readLibrary } from '../../../mobile/src/recordings/readLibrary';
import { createFakeServices } from '../../../mobile/test/fakeServices';
import { FAULT_PROBABILITIES, simulateTransfers } from './test/simulateTransfers';

vi.mock('../../../mobile/src/logging/logError');

const SEED = 20_260_514;

describe('1,000 transfers with disconnects, duplicates, truncated files and restarts', () => {
  let simulation;
  let recordings;
  let libraryIds;

  beforeAll(async () => {
    simulation = await simulateTransfers(1000, SEED);
    recordings = await readLibrary(createFakeServices(simulation.phoneDisk));
    libraryIds = recordings.map(({ id }) => id);
  });

  it.each(Object.keys(FAULT_PROBABILITIES))('include over 50 faults of type %s', (faultName) => {
    expect(simulation.faultCounts[faultName]).toBeGreaterThan(50);
  });

  it('put each recording that the user did not delete in the library exactly once', () => {
    const isKept = (id) => !simulation.deletions.requestedIds.has(id);
    const expectedIds = [...simulation.recordedBytes.keys()].filter(isKept);
    expect(libraryIds.filter(isKept).sort()).toEqual(expectedIds);
  });

  it('store the complete audio of each recording', () => {
    const { files, documentsUri } = simulation.phoneDisk;
    expect(recordings.map(({ filePath }) => files.get(`${documentsUri}/${filePath}`))).toEqual(
      libraryIds.map((id) => simulation.recordedBytes.get(id)),
    );
  });

  it('bring no deleted recording back', () => {
    const { confirmedIds } = simulation.deletions;
    expect(confirmedIds.size).toBeGreaterThan(50);
    expect(libraryIds.filter((id) => confirmedIds.has(id))).toEqual([]);
  });
});
