import { get, set } from 'idb-keyval';

import { fetchBlob } from '../fetchBlob';
import type { PreviewEnvironment } from '../previewEnvironment';

const CHOSEN_FILE_KEY = 'chosenAudioFile';
/** A shorter clip is followed by a pause, as a real call is. Without one it resembles steady noise. */
const MIN_LOOP_SEC = 4;

/** Voice processing removes bird song as noise. */
const MICROPHONE_CONSTRAINTS = {
  audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
};

type AudioSource = { node: AudioNode; release: () => void };

export async function openMicrophoneTrack(): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
  return stream.getAudioTracks()[0];
}

/** Stores the file of the 'chosenFile' source. Rejects when the browser cannot decode it. */
export async function saveChosenFile(file: File): Promise<void> {
  await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(await file.arrayBuffer());
  await set(CHOSEN_FILE_KEY, file);
}

async function openMicrophone(context: AudioContext, onEnded: () => void): Promise<AudioSource> {
  const track = await openMicrophoneTrack();
  track.addEventListener('ended', onEnded);
  const node = context.createMediaStreamSource(new MediaStream([track]));
  return { node, release: () => track.stop() };
}

function startLoop(context: AudioContext, clip: AudioBuffer): AudioSource {
  const { numberOfChannels, sampleRate } = clip;
  const length = Math.max(clip.length, MIN_LOOP_SEC * sampleRate);
  const buffer = context.createBuffer(numberOfChannels, length, sampleRate);
  for (let channelIndex = 0; channelIndex < numberOfChannels; channelIndex += 1) {
    buffer.copyToChannel(clip.getChannelData(channelIndex), channelIndex);
  }
  const node = new AudioBufferSourceNode(context, { buffer, loop: true });
  node.start();
  return { node, release: () => node.stop() };
}

/** Opens the source selected in the panel. `onEnded` reports a disconnected microphone. */
export async function openAudioSource(
  { device, starterClips }: PreviewEnvironment,
  context: AudioContext,
  onEnded: () => void,
): Promise<AudioSource> {
  const { audioSource } = device.settings.getState();
  if (audioSource === 'microphone') {
    return openMicrophone(context, onEnded);
  }
  if (audioSource === 'silence') {
    return startLoop(context, context.createBuffer(1, context.sampleRate, context.sampleRate));
  }
  const clip = starterClips.find(({ file }) => file === audioSource);
  const blob = clip ? await fetchBlob(clip.fileUri) : await get<File>(CHOSEN_FILE_KEY);
  if (!blob) {
    throw new Error(`No audio file exists for audioSource ${audioSource}`);
  }
  return startLoop(context, await context.decodeAudioData(await blob.arrayBuffer()));
}
