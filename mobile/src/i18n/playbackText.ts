import type { SampleKind } from '../types/species';

export const playbackText = {
  yourRecording: 'Your recording',
  formatPlay: (title: string): string => `Play: ${title}`,
  formatStop: (title: string): string => `Stop: ${title}`,
  sampleKinds: { song: 'Song', call: 'Call', unknown: 'Sound' } satisfies Record<
    SampleKind,
    string
  >,
  formatSampleTitle: (kindName: string): string => `Reference ${kindName.toLowerCase()}`,
  formatHighlight: (speciesName: string): string => `Marked where we heard the ${speciesName}`,
  failed: "We couldn't play that sound. Its file may be damaged or missing.",
  microphoneInUse: 'Stop recording to play a sound.',
  headphonesRequired: 'Connect headphones (Bird-Safe mode)',
  headphonesReason:
    'A bird that hears its own song thinks a rival has arrived, and can leave its nest to chase it off.',
  openBirdSafeSetting: 'Bird-Safe setting',
  formatDeviceQuestion: (deviceName: string): string => `Is “${deviceName}” a pair of headphones?`,
  deviceReason:
    "Your phone can't tell whether this is headphones or a speaker, which birds would hear.",
  deviceIsHeadset: 'Yes, headphones',
  deviceIsSpeaker: "No, it's a speaker",
};
