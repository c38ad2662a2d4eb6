import type { OutputDevice, OutputDevices } from '../../modules/yardsong-audio';
import type { OutputRoute } from '../playback/outputRoute';

/** The `TYPE_` constants of Android's `AudioDeviceInfo`. */
const ANDROID_TYPES = {
  builtInEarpiece: 1,
  builtInSpeaker: 2,
  wiredHeadset: 3,
  wiredHeadphones: 4,
  bluetoothSco: 7,
  bluetoothA2dp: 8,
  usbDevice: 11,
  fm: 14,
  telephony: 18,
  usbHeadset: 22,
  hearingAid: 23,
  builtInSpeakerSafe: 24,
  bleHeadset: 26,
} as const;

/** Every other type is a loudspeaker. String keys are raw values of `AVAudioSession.Port`. */
const KINDS_BY_TYPE: Partial<Record<OutputDevice['type'], OutputRoute['kind']>> = {
  Headphones: 'headset',
  BluetoothLE: 'headset',
  [ANDROID_TYPES.wiredHeadset]: 'headset',
  [ANDROID_TYPES.wiredHeadphones]: 'headset',
  [ANDROID_TYPES.usbHeadset]: 'headset',
  [ANDROID_TYPES.hearingAid]: 'headset',
  [ANDROID_TYPES.bleHeadset]: 'headset',
  BluetoothA2DPOutput: 'bluetooth',
  BluetoothHFP: 'bluetooth',
  [ANDROID_TYPES.bluetoothA2dp]: 'bluetooth',
  [ANDROID_TYPES.bluetoothSco]: 'bluetooth',
  // Generic USB audio may be a headset, a speaker or a car, so it needs the same confirmation.
  USBAudio: 'bluetooth',
  [ANDROID_TYPES.usbDevice]: 'bluetooth',
};

/** Android never sends media to these while another device is connected. */
const LOW_PRIORITY_TYPES: OutputDevice['type'][] = [
  ANDROID_TYPES.builtInEarpiece,
  ANDROID_TYPES.builtInSpeaker,
  ANDROID_TYPES.builtInSpeakerSafe,
  ANDROID_TYPES.bluetoothSco,
  ANDROID_TYPES.fm,
  ANDROID_TYPES.telephony,
];

/** With several possible outputs, returns the one most likely to be audible to birds. */
export function classifyOutputRoute({ devices, isSelectedRoute }: OutputDevices): OutputRoute {
  const outputs = devices.filter(
    ({ type }) => isSelectedRoute || !LOW_PRIORITY_TYPES.includes(type),
  );
  if (outputs.length === 0 || outputs.some(({ type }) => KINDS_BY_TYPE[type] === undefined)) {
    return { kind: 'loudspeaker' };
  }
  const ambiguousOutputs = outputs.filter(({ type }) => KINDS_BY_TYPE[type] === 'bluetooth');
  if (ambiguousOutputs.length === 0) {
    return { kind: 'headset' };
  }
  // Android masks most of a Bluetooth address, so the name is part of the id.
  const id = ambiguousOutputs.map(({ address, name }) => `${address}/${name}`).join('+');
  const name = ambiguousOutputs.map((output) => output.name).join(' + ');
  return { kind: 'bluetooth', device: { id, name } };
}
