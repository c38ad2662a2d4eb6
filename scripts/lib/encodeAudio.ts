import {
  type AudioEncodingConfig,
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Output,
  type OutputFormat,
} from 'mediabunny';

/** `samples` holds each whole channel in turn. */
type PlanarAudio = { samples: Float32Array; sampleRateHz: number; channelCount: number };

/** The caller registers the encoder of a compressed `encoding.codec`. */
export async function encodeAudio(
  { samples, sampleRateHz, channelCount }: PlanarAudio,
  format: OutputFormat,
  encoding: AudioEncodingConfig,
): Promise<Uint8Array> {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new AudioSampleSource(encoding);
  output.addAudioTrack(source);
  await output.start();

  const audioSample = new AudioSample({
    data: samples,
    format: 'f32-planar',
    numberOfChannels: channelCount,
    sampleRate: sampleRateHz,
    timestamp: 0,
  });
  await source.add(audioSample);
  audioSample.close();
  await output.finalize();

  if (!output.target.buffer) {
    throw new Error(`The ${encoding.codec} encoder produced no output`);
  }
  return new Uint8Array(output.target.buffer);
}
