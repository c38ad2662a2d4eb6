import { flushPromises } from '../../test/flushPromises';
import { createClipScheduler } from './clipScheduler';

function createScheduler(getResult = () => Promise.resolve()) {
  const ranges = [];
  const appendBuffer = createClipScheduler(({ startSec, endSec }) => {
    ranges.push([startSec, endSec]);
    return getResult();
  });
  async function appendAudio(durationSec, sampleRateHz = 100) {
    for (let index = 0; index < durationSec * 2; index += 1) {
      appendBuffer({ samples: new Float32Array(sampleRateHz / 2), sampleRateHz });
      await flushPromises();
    }
  }
  return { ranges, appendAudio };
}

describe('createClipScheduler', () => {
  it('processes a clip at the end of each window', async () => {
    const { ranges, appendAudio } = createScheduler();

    await appendAudio(7);

    expect(ranges.map(([, endSec]) => endSec)).toEqual([3, 4.5, 6]);
  });

  it('limits a clip to the last 9 s', async () => {
    const { ranges, appendAudio } = createScheduler();

    await appendAudio(30);

    expect(ranges.at(-1)).toEqual([21, 30]);
  });

  it('skips to the newest window after a slow call', async () => {
    let finishCall;
    const { ranges, appendAudio } = createScheduler(
      () => new Promise((resolve) => (finishCall = resolve)),
    );
    await appendAudio(60);

    finishCall();
    await appendAudio(1);

    expect(ranges.map(([, endSec]) => endSec)).toEqual([3, 60]);
  });

  it('never mixes two sample rates in a clip', async () => {
    const { ranges, appendAudio } = createScheduler();

    await appendAudio(2, 100);
    await appendAudio(4, 200);

    expect(ranges).toEqual([[3, 6]]);
  });
});
