import type { AudioStream } from '../../../mobile/src/capture/audioRecorder';
import { openAudioSource } from '../device/audioSource';
import { preloadAsset } from '../fetchBlob';
import type { PreviewEnvironment } from '../previewEnvironment';

const MONO_INPUT: AudioWorkletNodeOptions = { channelCount: 1, channelCountMode: 'explicit' };

export function createAudioStream(
  environment: PreviewEnvironment,
  sampleRateHz: number,
): AudioStream {
  const workletUrl = preloadAsset('/pcmWorklet.js');
  return {
    async startStream(onBuffer, onInterrupted) {
      // 'playback' selects larger buffers, which drop no samples on a busy machine.
      const context = new AudioContext({ sampleRate: sampleRateHz, latencyHint: 'playback' });
      try {
        await context.audioWorklet.addModule(await workletUrl);
        const worklet = new AudioWorkletNode(context, 'pcm', MONO_INPUT);
        worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
          onBuffer({ samples: data, sampleRateHz });
        const source = await openAudioSource(environment, context, onInterrupted);
        // The worklet outputs silence. The connection only keeps the graph running.
        source.node.connect(worklet).connect(context.destination);
        const unsubscribe = environment.device.interruptions.subscribe(onInterrupted);
        return {
          async stop() {
            unsubscribe();
            worklet.port.onmessage = null;
            source.release();
            await context.close();
          },
        };
      } catch (error) {
        await context.close();
        throw error;
      }
    },
  };
}
