import { createAudioHistory } from './audioHistory';

const RATE_HZ = 100;

/** Each sample holds its own index in the stream. */
function buildRamp(startIndex, length) {
  return Float32Array.from({ length }, (_, index) => startIndex + index);
}

function createFilledHistory(durationSec, bufferLength) {
  const history = createAudioHistory(10);
  for (let index = 0; index < durationSec * RATE_HZ; index += bufferLength) {
    history.appendBuffer({ samples: buildRamp(index, bufferLength), sampleRateHz: RATE_HZ });
  }
  return history;
}

describe('createAudioHistory', () => {
  it.each([1, 7, 64, 5000])('joins buffers of %i samples with no gap or repetition', (length) => {
    const history = createFilledHistory(50, length);

    const { samples } = history.readAudio({ startSec: 43.5, endSec: 46.5 });

    expect(samples).toEqual(buildRamp(4350, 300));
  });

  it('holds only its capacity after 30 minutes', () => {
    expect(createFilledHistory(1800, 10).getTimeRange()).toEqual({ startSec: 1790, endSec: 1800 });
  });

  it('starts again at the current time when the sample rate changes', () => {
    const history = createFilledHistory(5, 10);

    history.appendBuffer({ samples: buildRamp(0, 400), sampleRateHz: 200 });

    expect(history.getTimeRange()).toEqual({ startSec: 5, endSec: 7 });
    expect(history.readAudio({ startSec: 6, endSec: 7 }).samples).toEqual(buildRamp(200, 200));
  });
});
