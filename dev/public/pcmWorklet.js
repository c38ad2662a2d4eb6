const BUFFER_LENGTH = 2048;

/** Posts its mono input in buffers of BUFFER_LENGTH samples. The Web Audio API requires a class. */
class PcmProcessor extends AudioWorkletProcessor {
  buffer = new Float32Array(BUFFER_LENGTH);
  sampleCount = 0;

  process([[samples]]) {
    if (samples) {
      this.buffer.set(samples, this.sampleCount);
      this.sampleCount += samples.length;
    }
    if (this.sampleCount === BUFFER_LENGTH) {
      this.port.postMessage(this.buffer);
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor('pcm', PcmProcessor);
